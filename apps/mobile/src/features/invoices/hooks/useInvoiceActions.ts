import type { MatchException } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { flash } from '@/components';
import { showFailure, useOnline } from '@/data';
import { useRecallItemMutation } from '@/data/endpoints/approvals';
import {
  useDeleteInvoiceMutation,
  useRequestGoodsReceiptMutation,
  useTakeBackCreditMutation,
  useVoidInvoiceMutation,
} from '@/data/endpoints/invoices';
import { goBack } from '@/navigation';

type SheetName = 'void' | 'delete' | 'recall' | 'credit' | 'takeBack';

/** What can be done to an invoice besides the steps of approval. */
export function useInvoiceActions(id: string) {
  const online = useOnline();
  const [voidInvoice] = useVoidInvoiceMutation();
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const [recallItem] = useRecallItemMutation();
  const [requestGoodsReceipt] = useRequestGoodsReceiptMutation();
  const [takeBackCredit] = useTakeBackCreditMutation();
  const [sheet, setSheet] = useState<SheetName>();
  const [busy, setBusy] = useState(false);

  async function run(send: () => Promise<{ error?: unknown }>, done: string, then?: () => void) {
    if (!online) return flash.error("You're offline");
    setBusy(true);
    const { error } = await send();
    setBusy(false);
    if (error) return showFailure(error);
    setSheet(undefined);
    flash.success(done);
    then?.();
  }

  const edit = () => router.push({ pathname: '/invoice/edit', params: { id } });

  return {
    sheet,
    busy,
    open: (name: SheetName) => setSheet(name),
    close: () => setSheet(undefined),
    edit,
    recordCreditNote: (exception?: MatchException['code']) =>
      router.push({ pathname: '/invoice/edit', params: { creditFor: id, exception } }),
    recallAndEdit: () => run(() => recallItem({ kind: 'invoice', id }), 'Recalled', edit),
    requestReceipt: () => run(() => requestGoodsReceipt(id), 'The receiver has been asked to confirm delivery'),
    markVoid: (reason: string) => run(() => voidInvoice({ id, reason }), 'Marked as void'),
    takeBackCredit: (creditId: string, reason: string) =>
      run(() => takeBackCredit({ id, creditId, reason }), 'Credit taken back'),
    deleteDraft: () => run(() => deleteInvoice(id), 'Draft deleted', goBack),
  };
}

export type InvoiceActions = ReturnType<typeof useInvoiceActions>;
