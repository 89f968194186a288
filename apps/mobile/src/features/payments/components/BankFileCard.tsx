import type { BankFile } from '@payables/domain';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ConfirmSheet, RoundButton, Row } from '@/components';
import { useResolveBankFileMutation } from '@/data/endpoints/payments';
import { formatAmount, formatCount } from '@/format';
import { space } from '@/theme';
import { type Outcome, ResolveSheet } from './ResolveSheet';

export function BankFileCard({ file, onShare }: { file: BankFile; onShare: (file: BankFile) => void }) {
  const [asking, setAsking] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const [resolve] = useResolveBankFileMutation();
  const { id, fileName, paymentIds, paidCount, failedCount } = file;
  const openCount = paymentIds.length - paidCount - failedCount;
  const standing = [
    openCount && `${openCount} awaiting an answer`,
    paidCount && `${paidCount} paid`,
    failedCount && `${failedCount} failed`,
  ].filter(Boolean);
  const warning =
    openCount < paymentIds.length
      ? 'Some of its transfers are already paid or failed. Keep it for your records, and never upload it again: they could be paid twice.'
      : 'Upload it only if your bank does not have it yet. A second upload could pay everyone twice.';
  return (
    <>
      <Card variant="rows">
        <Row
          icon={FileText}
          tone={failedCount ? 'bad' : openCount ? 'waiting' : 'good'}
          title={fileName}
          note={`${formatCount(paymentIds.length, 'transfer')} · ${formatAmount(file.total, file.currency)}\n${standing.join(' · ')}`}
          right={<RoundButton bare icon={Download} label={`Download ${fileName}`} onPress={() => setAsking(true)} />}
        />
        {openCount > 0 && (
          <View style={styles.words}>
            <Button label="All were paid" variant="text" size="small" onPress={() => setOutcome('paid')} />
            <Button label="Bank refused it" variant="text" size="small" onPress={() => setOutcome('failed')} />
          </View>
        )}
      </Card>
      {outcome && (
        <ResolveSheet
          outcome={outcome}
          what={`The unanswered transfers in ${fileName}${outcome === 'paid' ? ' whose pay date has come' : ''}`}
          resolve={(word) => resolve({ id, ...word })}
          onClose={() => setOutcome(undefined)}
        />
      )}
      <ConfirmSheet
        visible={asking}
        title="Download it again?"
        message={warning}
        confirmLabel="Download"
        onConfirm={() => {
          setAsking(false);
          onShare(file);
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', padding: space.xs },
});
