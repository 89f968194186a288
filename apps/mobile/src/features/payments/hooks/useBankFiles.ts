import type { BankFile } from '@payables/domain';
import { toast } from '@/components';
import { apiUrl, authHeaders, showFailure } from '@/data';
import {
  useBankFilesInfiniteQuery,
  useImportBankReportMutation,
  useSourceAccountsQuery,
} from '@/data/endpoints/payments';
import { pickAnyFile } from '@/platform/pickers';
import { shareFile } from '@/platform/shareFile';

export function useBankFiles() {
  const files = useBankFilesInfiniteQuery();
  const accounts = useSourceAccountsQuery().data?.filter(({ rail }) => rail === 'nacha' || rail === 'pain001');
  const [sendReport, report] = useImportBankReportMutation();

  const share = async ({ id, fileName: name }: BankFile) => {
    // The download cannot renew an expired session by itself, and this request does.
    await files.refetch();
    const type = name.endsWith('.xml') ? 'application/xml' : 'text/plain';
    await shareFile({ uri: apiUrl(`/bank-files/${id}/content`), headers: authHeaders(), name, type }).catch(() =>
      toast.error('The file could not be downloaded. Try again.'),
    );
  };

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
