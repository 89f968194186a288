import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { Card, Notice, Row, Section } from '@/components';

type Holder = { id: string; name: string; note: string };

function titleOf(step: number, steps: number, holders: number): string {
  if (step > 0) return holders > 1 ? 'Then another of' : 'Then';
  const lead = steps > 1 ? 'First' : 'Goes to';
  return holders > 1 ? `${lead} any one of` : lead;
}

export function RouteSteps({ steps }: { steps: Holder[][] }) {
  return steps.map((holders, step) =>
    holders.length === 0 ? (
      <Notice
        key={step}
        tone="waiting"
        title={step > 0 ? 'There is no second approver' : 'Nobody can approve this amount'}
        message="The item would wait. Raise a limit, or invite an approver under People."
      />
    ) : (
      <Section key={step} small title={titleOf(step, steps.length, holders.length)}>
        <Card variant="rows">
          {holders.map(({ id, name, note }) => (
            <Row key={id} icon={UserRoundCheck} title={name} note={note} />
          ))}
        </Card>
      </Section>
    ),
  );
}
