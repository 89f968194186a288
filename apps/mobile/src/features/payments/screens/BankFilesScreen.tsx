import type { BankFile, BankReportResult } from '@payables/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Button, Card, Copy, Notice, Page, PagedList, Pill, Row, Section, Sheet } from '@/components';
import { itemsOf } from '@/data';
import { openRecord } from '@/navigation';
import { BankFileCard } from '../components/BankFileCard';
import { ExportCard } from '../components/ExportCard';
import { useBankFiles } from '../hooks/useBankFiles';
import { STATUS_PILLS } from '../wording';

export function BankFilesScreen() {
  const { files, accounts, share, importReport, importing, report, closeReport } = useBankFiles();
  const header = (
    <>
      {accounts?.length === 0 && (
        <Notice message="Bank files need a US or IBAN account to pay from.">
          <Button
            label="Open accounts"
            variant="outlined"
            size="small"
            onPress={() => router.push('/source-accounts')}
          />
        </Notice>
      )}
      {accounts?.map((account) => (
        <ExportCard key={account.id} account={account} onMade={share} />
      ))}
      {itemsOf(files.data).length > 0 && (
        <Copy role="heading" variant="overline" muted>
          Files made
        </Copy>
      )}
    </>
  );
  return (
    <Page
      title="Bank files"
      scroll={false}
      footer={<Button label="Import a bank report" variant="outlined" loading={importing} onPress={importReport} />}
    >
      <PagedList<BankFile>
        query={files}
        header={header}
        renderItem={(file) => <BankFileCard file={file} onShare={share} />}
        empty={{
          icon: FileText,
          title: 'No files yet',
          message:
            "Export a file and upload it to your bank. Then import the bank's report to mark the transfers paid.",
        }}
      />
      {report && <ReportSheet report={report} onClose={closeReport} />}
    </Page>
  );
}

function ReportSheet({ report: { matched, unmatched }, onClose }: { report: BankReportResult; onClose: () => void }) {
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
            {unmatched.map(({ reference, why }, index) => (
              <Row key={index} title={reference} note={why} />
            ))}
          </Card>
        </Section>
      )}
      {matched.length > 0 && (
        <Section small title="Matched">
          <Card variant="rows">
            {matched.map(({ paymentId, payeeName, status, isNew }, index) => (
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
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
