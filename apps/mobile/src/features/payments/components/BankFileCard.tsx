import type { BankFile } from '@payables/domain';
import { router } from 'expo-router';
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
          onPress={() => router.push({ pathname: '/payments', params: { bankFileId: id } })}
        />
        <View style={styles.actions}>
          {openCount > 0 && (
            <>
              <Button
                label={openCount < paymentIds.length ? 'The rest were paid' : 'All were paid'}
                variant="text"
                size="small"
                onPress={() => setOutcome('paid')}
              />
              <Button label="Bank refused it" variant="text" size="small" onPress={() => setOutcome('failed')} />
            </>
          )}
          <View style={styles.last}>
            <RoundButton bare icon={Download} label={`Download ${fileName}`} onPress={() => setAsking(true)} />
          </View>
        </View>
      </Card>
      {outcome && (
        <ResolveSheet
          title={`Mark as ${outcome}`}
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: space.xs },
  last: { marginLeft: 'auto' },
});
