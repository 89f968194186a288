import { flash } from '@/components';
import { showFailure, toFailure } from '@/data';
import { useSendVendorListMutation } from '@/data/endpoints/vendors';
import { formatCount } from '@/format';
import { goBack } from '@/navigation';
import { pickAnyFile } from '@/platform/pickers';

export function useVendorImport() {
  const [preview, previewed] = useSendVendorListMutation();
  const [save, saving] = useSendVendorListMutation();
  const file = previewed.originalArgs?.file;
  return {
    fileName: file?.name,
    result: previewed.isSuccess ? previewed.data : undefined,
    problem: previewed.error && toFailure(previewed.error).message,
    reading: previewed.isLoading,
    saving: saving.isLoading,
    async chooseFile() {
      const chosen = await pickAnyFile();
      if (chosen) await preview({ step: 'preview', file: chosen });
    },
    async confirm() {
      if (!file) return;
      const { data, error } = await save({ step: 'import', file });
      if (error) return showFailure(error);
      flash.success(`${formatCount(data.imported, 'vendor')} imported`);
      goBack();
    },
  };
}
