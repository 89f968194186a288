import type { BankFile } from '@payables/domain';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Card, ConfirmSheet, RoundButton, Row } from '@/components';
import { formatAmount, formatCount } from '@/format';

export function BankFileCard({ file, onShare }: { file: BankFile; onShare: (file: BankFile) => void }) {
  const [asking, setAsking] = useState(false);
  const { fileName, paymentIds, paidCount, failedCount } = file;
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
      </Card>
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
