import type { Vendor } from '@payables/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { Button, Card, ConfirmSheet, Copy, Pair, Section, TextField } from '@/components';
import { useBankRemoval } from '../hooks/useBankRemoval';
import type { CheckedVendorForm, VendorForm } from '../vendorForm';
import { BankHistory } from './BankHistory';

interface Props {
  vendor?: Vendor;
  control: Control<VendorForm, unknown, CheckedVendorForm>;
}

const codeEntry = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

export function BankSection({ vendor, control }: Props) {
  const [replacing, setReplacing] = useState(false);
  const onFile = vendor?.accountNumber ? vendor : undefined;
  return (
    <Section title="Bank details">
      <Card variant="form">
        <Pair label="Routing or BIC" value={onFile?.bankCode} />
        <Pair label="Account" value={onFile?.accountNumber} />
        {onFile && !replacing ? (
          <>
            <Button label="Replace bank details" variant="outlined" size="small" onPress={() => setReplacing(true)} />
            <BankRemoval vendor={onFile} />
          </>
        ) : (
          <>
            <TextField control={control} name="bankCode" label="Routing number or BIC" {...codeEntry} />
            <TextField control={control} name="accountNumber" label="Account number or IBAN" {...codeEntry} />
            <Copy variant="small" muted>
              {onFile
                ? 'New details take effect once a second person has confirmed them.'
                : 'Optional. The number is stored encrypted, and only its last digits are shown again.'}
            </Copy>
          </>
        )}
      </Card>
      {vendor && <BankHistory holder={`/vendors/${vendor.id}`} />}
    </Section>
  );
}

function BankRemoval({ vendor }: { vendor: Vendor }) {
  const { ask, ...sheet } = useBankRemoval(vendor);
  return (
    <>
      <Button label="Remove bank details" variant="danger" size="small" onPress={ask} />
      <ConfirmSheet
        {...sheet}
        danger
        title="Remove the bank details?"
        message="Payers and admins are alerted. Adding details again will need a second person."
        confirmLabel="Remove"
      />
    </>
  );
}
