import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Chips, DateField, Row, Segments, Sheet, SwitchField, TextField } from '@/components';
import { formatAmount } from '@/format';
import { usePalette } from '@/theme';
import type { Scheduler } from '../hooks/useScheduler';
import { METHOD_NAMES, RAIL_NAMES } from '../wording';

const METHODS = (['transfer', 'manual'] as const).map((value) => ({ value, label: METHOD_NAMES[value] }));

/** Kept short, so that the bills themselves start on the first screen. */
export function RunTermsCard({ run }: { run: Scheduler }) {
  const [isOpen, setOpen] = useState(false);
  const { form, terms, account, hasDiscounts } = run;
  const { control, setValue } = form;
  const isManual = terms.method === 'manual';
  const timings = [
    { value: 'plan', label: 'As planned', offered: Object.keys(terms.plan).length > 0 },
    { value: 'today', label: 'Today', offered: true },
    { value: 'earlier', label: 'Already paid', offered: isManual },
    { value: 'due', label: 'Due date', offered: true },
    { value: 'discount', label: 'Discount day', offered: hasDiscounts },
    { value: 'date', label: 'A date', offered: true },
  ] as const;
  const balance = formatAmount(account.projectedBalance, account.currency);
  const forgoes = hasDiscounts && !terms.takeDiscounts ? ' · No discounts' : '';
  return (
    <>
      <Card variant="rows">
        <Row
          icon={Landmark}
          title={`From ${account.name}`}
          note={`${METHOD_NAMES[terms.method]} · ${balance} available${forgoes}`}
          onPress={() => setOpen(true)}
        />
      </Card>
      <Chips
        label="When"
        options={timings.filter(({ offered }) => offered)}
        value={terms.timing}
        onChange={(timing) => setValue('timing', timing)}
      />
      {(isManual || terms.timing === 'date') && (
        <Card>
          {terms.timing === 'date' && <DateField control={control} name="date" label="Pay date" />}
          {terms.timing === 'earlier' && <DateField control={control} name="paidOn" label="Paid on" />}
          {isManual && (
            <TextField
              control={control}
              name="chequeNumber"
              label="Cheque number (optional)"
              hint={run.paymentCount > 1 ? 'The first one. The others count up from it.' : undefined}
              maxLength={30}
            />
          )}
        </Card>
      )}
      <WaySheet run={run} visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

function WaySheet({ run, visible, onClose }: { run: Scheduler; visible: boolean; onClose: () => void }) {
  const palette = usePalette();
  const { control, setValue } = run.form;
  return (
    <Sheet visible={visible} title="How to pay" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Card variant="rows">
        {run.accounts.map(({ id, name, rail, projectedBalance, currency }) => (
          <Row
            key={id}
            title={name}
            note={RAIL_NAMES[rail]}
            value={formatAmount(projectedBalance, currency)}
            right={
              id === run.account.id ? (
                <Check aria-label="Chosen" size={20} color={palette.accent} />
              ) : (
                <View style={{ width: 20 }} />
              )
            }
            onPress={() => setValue('sourceAccountId', id)}
          />
        ))}
      </Card>
      {run.account.rail !== 'manual' && (
        <Segments
          label="Method"
          options={METHODS}
          value={run.terms.method}
          onChange={(next) => setValue('method', next)}
        />
      )}
      {run.hasDiscounts && <SwitchField control={control} name="takeDiscounts" label="Take early-payment discounts" />}
    </Sheet>
  );
}
