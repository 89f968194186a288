import { zodResolver } from '@hookform/resolvers/zod';
import { statementFields, type StatementChoices, type StatementFields } from '@payables/domain';
import { useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, type ApiFailure } from '@/data';
import { useSendStatementMutation } from '@/data/endpoints/cards';
import { formatCount } from '@/format';
import { goBack } from '@/navigation';
import { pickAnyFile } from '@/platform/pickers';
import type { Question } from '../choices';

export function useStatementImport() {
  const { control, handleSubmit } = useForm<StatementFields>({
    resolver: zodResolver(statementFields),
    defaultValues: { cardLast4: '' },
  });
  const cardLast4 = useWatch({ control, name: 'cardLast4' });
  const [preview, previewed] = useSendStatementMutation();
  const [save, saving] = useSendStatementMutation();
  // A preview holds only for the card that it was made for.
  const upload = previewed.originalArgs?.fields.cardLast4 === cardLast4 ? previewed.originalArgs : undefined;
  const failure = upload && (previewed.error as ApiFailure | undefined);
  return {
    control,
    fileName: upload?.file.name,
    result: upload && previewed.isSuccess ? previewed.data : undefined,
    problem: failure?.message,
    question: failure?.reasons.find(({ code }) => code === 'ambiguous')?.field as Question | undefined,
    reading: previewed.isLoading,
    saving: saving.isLoading,
    chooseFile: handleSubmit(async (fields) => {
      const file = await pickAnyFile();
      if (file) await preview({ step: 'preview', file, fields });
    }),
    answer: (choices: StatementChoices) => upload && preview({ ...upload, fields: { ...upload.fields, ...choices } }),
    async confirm() {
      if (!upload) return;
      const { data, error } = await save({ ...upload, step: 'import' });
      if (error) return showFailure(error);
      flash.success(`${formatCount(data.imported, 'transaction')} imported`);
      goBack();
    },
  };
}
