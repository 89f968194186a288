import type { BankFile } from '@payables/domain';
import { shareDownload, showFailure } from '@/data';
import {
  useBankFilesInfiniteQuery,
  useImportBankReportMutation,
  useSourceAccountsQuery,
} from '@/data/endpoints/payments';
import { pickAnyFile } from '@/platform/pickers';

export function useBankFiles() {
  const files = useBankFilesInfiniteQuery();
  const accounts = useSourceAccountsQuery().data?.filter(({ rail }) => rail === 'nacha' || rail === 'pain001');
  const [sendReport, report] = useImportBankReportMutation();

  const share = ({ id, fileName }: BankFile) =>
    shareDownload(`/bank-files/${id}/content`, fileName, fileName.endsWith('.xml') ? 'application/xml' : 'text/plain');

  const importReport = async () => {
    const file = await pickAnyFile();
    const error = file && (await sendReport(file)).error;
    if (error) showFailure(error);
  };

  return {
    files,
    accounts,
    share,
    importReport,
    importing: report.isLoading,
    report: report.data,
    closeReport: report.reset,
  };
}
