import { signedAmount, type SourceAccount, type SourceAccountPatch } from '@payables/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Pair, Pill, RoundButton, Row } from '@/components';
import { showFailure } from '@/data';
import { useEditSourceAccountMutation } from '@/data/endpoints/payments';
import { formatAmount, formatDay } from '@/format';
import { space } from '@/theme';
import { RAIL_NAMES } from '../wording';
import { AccountSheet } from './AccountSheet';
import { AmountSheet } from './AmountSheet';

/** `hasRivals`: other accounts share its currency, so one of them is the main one. */
export function SourceAccountCard({ account, hasRivals }: { account: SourceAccount; hasRivals: boolean }) {
  const { id, name, rail, currency, balance, projectedBalance, isMain } = account;
  const [editing, setEditing] = useState<'balance' | 'details'>();
  const [editAccount] = useEditSourceAccountMutation();
  const close = () => setEditing(undefined);
  const save = (edit: SourceAccountPatch) =>
    editAccount({ id, ...edit })
      .unwrap()
      .then(close, showFailure);
  return (
    <>
      <Card variant="rows">
        <Row
          icon={Landmark}
          title={name}
          note={[RAIL_NAMES[rail], account.accountNumber].filter(Boolean).join('  ')}
          right={
            <RoundButton
              bare
              icon={Pencil}
              tone="neutral"
              label={`Edit ${name}`}
              onPress={() => setEditing('details')}
            />
          }
        />
        <View style={styles.body}>
          <Pair label={`Balance on ${formatDay(account.balanceDate)}`} value={formatAmount(balance, currency)} />
          <Pair
            strong
            label="After payments"
            tone={projectedBalance < 0 ? 'bad' : undefined}
            value={formatAmount(projectedBalance, currency)}
          />
          <View style={styles.actions}>
            <Button label="Update balance" variant="outlined" size="small" onPress={() => setEditing('balance')} />
            {hasRivals && !isMain && (
              <Button label="Make it main" variant="text" size="small" onPress={() => save({ isMain: true })} />
            )}
            {hasRivals && isMain && (
              <View>
                <Pill tone="good" label={`Main for ${currency} bills`} />
              </View>
            )}
          </View>
        </View>
      </Card>
      {editing === 'details' && <AccountSheet visible stored={account} onClose={close} />}
      {editing === 'balance' && (
        <AmountSheet
          signed
          title={name}
          label="Balance today"
          hint="As your bank shows it now."
          initial={balance}
          problemWith={(amount) => signedAmount.safeParse(amount).error?.issues[0]?.message}
          onSave={(amount) => save({ balance: amount })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.xs,
  },
});
