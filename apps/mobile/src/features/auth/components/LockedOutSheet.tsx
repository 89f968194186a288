import { zodResolver } from '@hookform/resolvers/zod';
import { forgotPasswordBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { Button, Copy, Notice, Sheet, TextField } from '@/components';
import { showFailure } from '@/data';
import { useMailResetLinkMutation } from '@/data/endpoints/account';

function ResetByMail({ email }: { email: string }) {
  const [mail, { isLoading, isSuccess, originalArgs }] = useMailResetLinkMutation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(forgotPasswordBody), defaultValues: { email } });
  const send = handleSubmit((body) => mail(body).unwrap().catch(showFailure));
  if (isSuccess)
    return <Notice tone="good" message={`If ${originalArgs?.email} has an account, a link is on its way to it.`} />;
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Your account’s email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => send()}
      />
      <Button label="Email me a reset link" loading={isLoading} onPress={send} />
    </>
  );
}

export function LockedOutSheet({
  email,
  sendsMail,
  onClose,
}: {
  email: string;
  sendsMail: boolean;
  onClose: () => void;
}) {
  return (
    <Sheet visible title="Can't get in?" onClose={onClose}>
      {sendsMail && <ResetByMail email={email} />}
      <Copy muted>
        {sendsMail ? 'Or ask' : 'If you forgot your password, ask'} your company’s admin for a reset link. They find it
        under More, People, then your name.
      </Copy>
      <Copy muted>If you have no account yet, ask them for an invite.</Copy>
    </Sheet>
  );
}
