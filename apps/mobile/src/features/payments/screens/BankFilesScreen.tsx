import type { BankFile } from '@payables/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { Button, Copy, Notice, PageFrame, PagedList } from '@/components';
import { itemsOf } from '@/data';
import { BankFileCard } from '../components/BankFileCard';
import { ExportCard } from '../components/ExportCard';
import { ReportSheet } from '../components/ReportSheet';
import { useBankFiles } from '../hooks/useBankFiles';

export function BankFilesScreen() {
  const { files, accounts, share, importReport, importing, report, closeReport } = useBankFiles();
  const header = (
    <>
      {accounts?.length === 0 && (
        <Notice message="Bank files need a US or IBAN account to pay from.">
          <Button
            label="Add an account"
            variant="outlined"
            size="small"
            onPress={() => router.push('/source-accounts?add=1')}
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
    <PageFrame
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
    </PageFrame>
  );
}
