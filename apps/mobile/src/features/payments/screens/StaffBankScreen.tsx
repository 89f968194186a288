import { zodResolver } from '@hookform/resolvers/zod';
import { staffBankBody } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Button, Card, Copy, Loaded, PageFrame, Pair, TextField, flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useSetMyBankMutation, useStaffBankQuery } from '@/data/endpoints/payments';
import { BankHistory } from '@/features/vendors';
import { StaffBankChange } from '../components/StaffBankChange';

export function StaffBankScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { user } = useMe();
  const isMine = !id || id === user.id;
  const query = useStaffBankQuery(isMine ? undefined : id);
  return (
    <PageFrame title="Reimbursement account" onRefresh={query.refetch}>
      <Loaded query={{ ...query, data: query.currentData }}>
        {(bank) => (
          <>
            <Card>
              <Pair label="Holder" value={bank.userName} />
              <Pair label="Bank code" value={bank.bankCode} />
              <Pair label="Account" value={bank.accountNumber ?? 'None yet'} />
            </Card>
            {bank.bankChange && <StaffBankChange isMine={isMine} bank={bank} change={bank.bankChange} />}
            {isMine ? (
              <MyBankForm />
            ) : (
              !bank.accountNumber &&
              !bank.bankChange && <Copy muted>Ask {bank.userName} to add an account under More, or pay by cheque.</Copy>
            )}
            <BankHistory holder={isMine ? '/me' : `/users/${id}`} />
          </>
        )}
      </Loaded>
    </PageFrame>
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
    flash.success('Bank details saved');
    reset();
  });
  return (
    <Card variant="form">
      <Copy muted>Your approved expenses are paid into this account. A second person checks any change to it.</Copy>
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
