import { zodResolver } from '@hookform/resolvers/zod';
import { staffBankBody, type StaffBank } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, Copy, Loaded, Notice, Page, Pair, ReasonSheet, TextField, toast } from '@/components';
import { showFailure, useMe } from '@/data';
import { useConfirmStaffBankMutation, useSetMyBankMutation, useStaffBankQuery } from '@/data/endpoints/payments';

export function StaffBankScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { user } = useMe();
  const isMine = !id || id === user.id;
  const query = useStaffBankQuery(isMine ? undefined : id);
  return (
    <Page title="Reimbursement account" onRefresh={query.refetch}>
      <Loaded query={{ ...query, data: query.currentData }}>
        {(bank) => (
          <>
            <Card>
              <Pair label="Holder" value={bank.userName} />
              <Pair label="Bank code" value={bank.bankCode} />
              <Pair label="Account" value={bank.accountNumber ?? 'None yet'} />
            </Card>
            {bank.bankChange && <PendingChange bank={bank} change={bank.bankChange} />}
            {isMine ? (
              <MyBankForm />
            ) : (
              !bank.accountNumber &&
              !bank.bankChange && <Copy muted>Ask {bank.userName} to add an account under More, or pay by cheque.</Copy>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function PendingChange({ bank, change }: { bank: StaffBank; change: NonNullable<StaffBank['bankChange']> }) {
  // Holds which request was on screen, so that a later one is never confirmed unseen.
  const [requestedAt, setRequestedAt] = useState<string>();
  const [confirmChange, { isLoading }] = useConfirmStaffBankMutation();
  const confirm = async (note: string) => {
    if (!requestedAt) return;
    const { error } = await confirmChange({ id: bank.userId, note, requestedAt });
    if (error) return showFailure(error);
    toast.success('Bank details confirmed');
    setRequestedAt(undefined);
  };
  return (
    <Notice
      tone="waiting"
      title="Waiting for a second person"
      message={`New account ${[change.bankCode, change.accountNumber].filter(Boolean).join(' ')}. Transfers wait until it is confirmed.`}
    >
      {change.canConfirm && (
        <Button label="Confirm the change" size="small" onPress={() => setRequestedAt(change.requestedAt)} />
      )}
      <ReasonSheet
        visible={!!requestedAt}
        title="Confirm bank details"
        message={`Check with ${bank.userName} in person, or on a number that you already know.`}
        label="How you checked"
        confirmLabel="Confirm"
        loading={isLoading}
        onConfirm={confirm}
        onClose={() => setRequestedAt(undefined)}
      />
    </Notice>
  );
}

function MyBankForm() {
  const [setMyBank, { isLoading }] = useSetMyBankMutation();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(staffBankBody),
    defaultValues: { password: '', bankCode: '', accountNumber: '' },
  });
  const save = handleSubmit(async (values) => {
    const { error } = await setMyBank({ ...values, bankCode: values.bankCode || null });
    if (error) return showFailure(error, setError);
    toast.success('Bank details saved');
    reset();
  });
  return (
    <Card variant="form">
      <TextField
        control={control}
        name="accountNumber"
        label="Account number or IBAN"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="bankCode"
        label="Routing number or BIC"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="password"
        label="Your password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <Button label="Save bank details" loading={isLoading} onPress={save} />
    </Card>
  );
}
