import { incompleteReasons, invoiceBody, toMoney, type Invoice, type InvoiceBody, type Reason } from '@payables/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';

import { flash } from '@/components';
import { isOnline, OFFLINE, showFailure, toFailure, useKeptForm, type SaveStep } from '@/data';
import { useSubmitItemMutation } from '@/data/endpoints/approvals';
import { useDeleteInvoiceMutation } from '@/data/endpoints/invoices';
import { goBack } from '@/navigation';

import { formOf, type InvoiceForm } from '../invoiceForm';
import { openDraft } from './useReviewWalk';

/** Everything that can be known to be wrong without the server. A draft may be incomplete; a submission may not. */
function faultsOf(body: InvoiceBody, currency: string, intent: SaveStep) {
  const { error } = invoiceBody.safeParse(body);
  if (error) return error.issues.map(({ code, path, message }) => ({ code, message, field: path.join('.') }));
  if (intent === 'draft') return [];
  return incompleteReasons({
    kind: body.kind ?? 'invoice',
    vendorId: body.vendorId ?? null,
    number: body.number ?? null,
    issueDate: body.issueDate ?? null,
    dueDate: body.dueDate ?? null,
    currency,
    lines: (body.lines ?? []).map(({ qty, unitPrice }) => ({ qty, unitPrice, poLineId: null })),
    tax: toMoney(body.tax ?? 0, currency),
    total: toMoney(body.total ?? 0, currency),
  });
}

/** `findNext` gives the draft to open once this one is submitted or deleted. */
export function useSaving(
  existing: Invoice | undefined,
  form: UseFormReturn<InvoiceForm>,
  values: InvoiceForm,
  findNext: () => Promise<string | undefined>,
  start: { values: InvoiceForm; isCaptured: boolean },
) {
  const [remove] = useDeleteInvoiceMutation();
  const [submit] = useSubmitItemMutation();
  // A refused submit leaves a draft behind, which the next try must edit rather than repeat.
  const [stored, setStored] = useState(existing);
  const [busy, setBusy] = useState<SaveStep | 'delete'>();
  const [finished, setFinished] = useState<{ nextId?: string; isPending?: boolean }>();

  const untouched = existing && stored ? formOf(stored) : start.values;
  const unsaved = !finished && (start.isCaptured || JSON.stringify(values) !== JSON.stringify(untouched));
  const title = `${values.kind === 'credit_note' ? 'Credit note' : 'Invoice'} ${values.number ?? ''}`.trim();
  const kept = useKeptForm(form, { pathname: '/invoice/edit', title, recordId: existing?.id, unsaved });

  // Leaving waits for a render, so that the guard against losing work has stood down.
  const openId = finished ? stored?.id : undefined;
  const nextId = finished?.nextId;
  const isPending = finished?.isPending;
  useEffect(() => {
    if (isPending) return goBack();
    if (!openId) return;
    if (existing) openDraft(nextId);
    else router.replace({ pathname: '/invoice/[id]', params: { id: openId } });
  }, [openId, existing, nextId, isPending]);

  function refuse(error: unknown) {
    showFailure(error, form.setError);
    // The form is long, and focus brings the field into view.
    const field = toFailure(error).reasons[0]?.field;
    if (field) form.setFocus(field as Path<InvoiceForm>);
  }

  async function store(body: InvoiceBody, intent: SaveStep) {
    const summary = { title, note: 'Draft', amount: body.total ?? undefined, currency: body.currency ?? undefined };
    const draft = await kept.send<Invoice>({ kind: 'invoice', body, over: stored, summary }, intent);
    if (!draft) return setFinished({ isPending: true });
    setStored(draft);
    if (intent === 'submit') await submit({ kind: 'invoice', id: draft.id }).unwrap();
    flash.success(intent === 'submit' ? 'Submitted for approval' : 'Draft saved');
    setFinished({ nextId: intent === 'submit' ? await findNext() : undefined });
  }

  async function discard() {
    if (!stored) return;
    setBusy('delete');
    const nextId = await findNext();
    const { error } = await remove(stored.id);
    setBusy(undefined);
    if (error) return showFailure(error);
    flash.success('Draft deleted');
    setFinished({ nextId });
  }

  /** `blockers` are refusals that the server has already foretold; heeding them leaves no stray draft. */
  async function save(body: InvoiceBody, currency: string, intent: SaveStep, blockers: Reason[]) {
    if (intent === 'submit' && !isOnline()) return showFailure(OFFLINE);
    const faults = faultsOf(body, currency, intent);
    const reasons = faults.length === 0 && intent === 'submit' ? blockers : faults;
    if (reasons.length > 0) return refuse({ status: 422, message: '', reasons });
    setBusy(intent);
    await store(body, intent).catch(refuse);
    setBusy(undefined);
  }

  return { save, discard, busy, unsaved, stored, setStored };
}
