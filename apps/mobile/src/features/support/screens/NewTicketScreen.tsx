import { Button, Card, Copy, LeaveGuard, PageFrame, TextField } from '@/components';
import { PhotoField } from '@/features/capture';
import { useNewTicket } from '../hooks/useNewTicket';

export function NewTicketScreen() {
  const { control, unsaved, sending, send, setAwaitsScreenshot } = useNewTicket();
  return (
    <PageFrame
      title="New ticket"
      nav="close"
      footer={<Button label="Send ticket" size="footer" loading={sending} onPress={send} />}
    >
      <Card variant="form">
        <TextField control={control} name="subject" label="Subject" />
        <TextField control={control} name="body" label="What happened" multiline />
        <PhotoField
          control={control}
          name="attachmentId"
          label="Screenshot (optional)"
          onUnsent={setAwaitsScreenshot}
        />
      </Card>
      <Copy variant="small" muted>
        Support sees this ticket, your name and your company’s name, but none of your records.
      </Copy>
      <LeaveGuard when={unsaved} />
    </PageFrame>
  );
}
