import type { BankReportResult } from '@payables/domain';
import { View } from 'react-native';
import { Button, Card, Copy, Notice, Pill, Row, Section, Sheet, useFirstFew } from '@/components';
import { openRecord } from '@/navigation';
import { STATUS_PILLS } from '../wording';

export function ReportSheet({
  report: { matched, unmatched },
  onClose,
}: {
  report: BankReportResult;
  onClose: () => void;
}) {
  // What failed needs the payer, so it leads.
  const failedFirst = [...matched].sort((a, b) => Number(b.status === 'failed') - Number(a.status === 'failed'));
  const [firstMatched, moreMatched] = useFirstFew(failedFirst, 10, 'matched');
  const [firstUnmatched, moreUnmatched] = useFirstFew(unmatched, 5, 'not matched');
  return (
    <Sheet visible title="Report imported" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Copy muted>
        {matched.length} matched, {unmatched.length} not matched.
      </Copy>
      {matched.length + unmatched.length === 0 && (
        <Notice message="This file says nothing about any payment. Import a status report, a statement or a return file." />
      )}
      {unmatched.length > 0 && (
        <Section small title="Not matched">
          <Card variant="rows">
            {firstUnmatched.map(({ reference, why }, index) => (
              <Row key={index} title={reference} note={why} />
            ))}
            {moreUnmatched}
          </Card>
        </Section>
      )}
      {matched.length > 0 && (
        <Section small title="Matched">
          <Card variant="rows">
            {firstMatched.map(({ paymentId, payeeName, status, isNew }, index) => (
              <Row
                key={index}
                title={payeeName}
                note={isNew ? null : 'Already recorded'}
                right={
                  <View>
                    <Pill {...STATUS_PILLS[status]} />
                  </View>
                }
                onPress={() => {
                  onClose();
                  openRecord('payment', paymentId);
                }}
              />
            ))}
            {moreMatched}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
