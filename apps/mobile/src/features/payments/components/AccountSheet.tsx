import { zodResolver } from '@hookform/resolvers/zod';
import { CURRENCIES, RAILS, sourceAccountBody, type SourceAccountBody } from '@payables/domain';
import { useForm, useWatch } from 'react-hook-form';
import { Button, NumberField, PickField, Sheet, TextField, toast } from '@/components';
import { showFailure, useMe } from '@/data';
import { useAddSourceAccountMutation } from '@/data/endpoints/payments';
import { RAIL_NAMES } from '../wording';

const CURRENCY_CHOICES = CURRENCIES.map((code) => ({ value: code, label: code }));

/** Stays mounted while closed, so that closing it by accident loses nothing. */
export function AccountSheet({ visible, isDemo, onClose }: { visible: boolean; isDemo: boolean; onClose: () => void }) {
  const { baseCurrency, country } = useMe().company;
  const [addAccount, { isLoading }] = useAddSourceAccountMutation();
  const { control, handleSubmit, setError, reset } = useForm<SourceAccountBody>({
    resolver: zodResolver(sourceAccountBody),
    defaultValues: { name: '', currency: baseCurrency, rail: country === 'US' ? 'nacha' : 'pain001' },
  });
  const rail = useWatch({ control, name: 'rail' });
  const usesFiles = rail === 'nacha' || rail === 'pain001';
  const save = handleSubmit(async ({ bankCode, accountNumber, originatorId, ...account }) => {
    const bank = usesFiles && {
      bankCode: bankCode || null,
      accountNumber,
      originatorId: rail === 'nacha' ? originatorId : null,
    };
    const { error } = await addAccount({ ...account, ...bank });
    if (error) return showFailure(error, setError);
    toast.success('Account added');
    reset();
    onClose();
  });
  const rails = RAILS.filter((value) => isDemo || value !== 'stand_in').map((value) => ({
    value,
    label: RAIL_NAMES[value],
  }));
  return (
    <Sheet
      visible={visible}
      title="New account"
      onClose={onClose}
      footer={<Button label="Save account" loading={isLoading} onPress={save} />}
    >
      <TextField control={control} name="name" label="Name" />
      <PickField control={control} name="rail" label="Kind" options={rails} />
      <PickField control={control} name="currency" label="Currency" options={CURRENCY_CHOICES} />
      {rail === 'nacha' && (
        <>
          <TextField control={control} name="bankCode" label="Routing number" keyboardType="number-pad" />
          <TextField control={control} name="accountNumber" label="Account number" keyboardType="number-pad" />
          <TextField control={control} name="originatorId" label="ACH company ID" hint="Your bank gives you this." />
        </>
      )}
      {rail === 'pain001' && (
        <>
          <TextField control={control} name="accountNumber" label="IBAN" autoCapitalize="characters" />
          <TextField control={control} name="bankCode" label="BIC" autoCapitalize="characters" />
        </>
      )}
      <NumberField control={control} name="balance" label="Balance today" signed />
    </Sheet>
  );
}
