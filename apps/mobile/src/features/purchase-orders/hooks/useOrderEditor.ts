import { zodResolver } from '@hookform/resolvers/zod';
import {
  hasActivity,
  orderBody,
  type OrderBody,
  type OrderedLine,
  type PurchaseOrder,
  type Receipt,
  type Vendor,
} from '@payables/domain';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useKeptForm, useMe, type SaveStep } from '@/data';
import { useVendorQuery } from '@/data/endpoints/vendors';
import { useDraftSaving } from '@/features/approvals';
import { useLeaving } from '@/navigation/useLeaving';
import { BLANK_LINE, runningTotal, toOrderForm, toRepeatForm, toTypedLine } from '../orderForm';
import { wasApproved } from '../orderLook';
import { useLastAddress } from './useLastAddress';

export function useOrderEditor(opened?: PurchaseOrder, repeated?: PurchaseOrder) {
  const { company } = useMe();
  // A refresh must not move the version under the form, or it would overwrite an edit made elsewhere.
  const [stored, setStored] = useState(opened);
  const { left, leave } = useLeaving();
  const form = useForm<OrderBody>({
    resolver: zodResolver(orderBody),
    defaultValues: repeated ? toRepeatForm(repeated, company) : toOrderForm(stored, company),
  });
  const { control, formState, getValues, reset, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines', keyName: 'key' });
  const [vendorId, currency, attachmentIds = []] = useWatch({
    control,
    name: ['vendorId', 'currency', 'attachmentIds'],
  });
  const vendor = useVendorQuery(vendorId, { skip: !vendorId }).currentData;
  const unsaved = formState.isDirty && !left;
  const name = stored ? `Changes to ${stored.number}` : 'New PO';
  const kept = useKeptForm(form, { pathname: '/order/edit', title: name, recordId: opened?.id, unsaved });

  const store = async (body: OrderBody, step: SaveStep) => {
    const order = await kept.send<PurchaseOrder>(
      {
        kind: 'order',
        body: { ...body, fxRate: body.fxRate ?? null },
        over: stored,
        summary: { title: vendor?.name ?? name, note: name, amount: runningTotal(body.lines, currency), currency },
      },
      step,
    );
    if (!order) return undefined;
    // If the submit that follows is refused, the next try edits this draft and makes no second one.
    setStored(order);
    reset(toOrderForm(order, company));
    return order;
  };

  const saving = useDraftSaving(form, {
    kind: 'purchase_order',
    isNew: !opened,
    store,
    nameOf: ({ number }) => number,
    leave,
  });

  useLastAddress(control, setValue);
  const isRevision = !!stored && wasApproved(stored);
  const forgetRate = () => setValue('fxRate', null);
  return {
    control,
    currency,
    isRevision,
    title: stored ? `${isRevision ? 'Revise' : 'Edit'} ${stored.number}` : 'New PO',
    rateHint: currency === company.baseCurrency ? undefined : `How many ${company.baseCurrency} make 1 ${currency}`,
    lines: fields.map(({ key, id }, index) => {
      const isUsed = stored?.lines.some((line) => line.id === id && hasActivity(line));
      return { key, index, onRemove: fields.length > 1 && !isUsed ? () => remove(index) : undefined };
    }),
    addLine: () => append(BLANK_LINE as OrderBody['lines'][number]),
    addBought: (line: Omit<OrderedLine, 'id'>) => {
      // A last line with no price is the one that was being filled in.
      const last = fields.length - 1;
      if (!Number.isFinite(getValues(`lines.${last}.unitPrice`))) remove(last);
      append(toTypedLine(line), { shouldFocus: false });
    },
    attachmentIds,
    toggleAttachment: ({ id }: Receipt) => {
      const others = attachmentIds.filter((attached) => attached !== id);
      setValue('attachmentIds', attachmentIds.includes(id) ? others : [...others, id], { shouldDirty: true });
    },
    forgetRate,
    adoptCurrency: (vendor: Vendor) => {
      if (vendor.currency === currency) return;
      setValue('currency', vendor.currency);
      forgetRate();
    },
    unsaved,
    ...saving,
  };
}
