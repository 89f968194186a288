import { zodResolver } from '@hookform/resolvers/zod';
import {
  hasActivity,
  orderBody,
  type OrderBody,
  type PurchaseOrder,
  type Receipt,
  type Vendor,
} from '@payables/domain';
import { useEffect, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { toast } from '@/components';
import { showFailure, useMe } from '@/data';
import { useSubmitItemMutation } from '@/data/endpoints/approvals';
import { useCreateOrderMutation, useUpdateOrderMutation } from '@/data/endpoints/orders';
import { goBack, replaceWithRecord } from '@/navigation';
import { BLANK_LINE, toOrderForm } from '../orderForm';
import { wasApproved } from '../orderLook';

type Step = 'draft' | 'submit';

export function useOrderEditor(opened?: PurchaseOrder) {
  const { company } = useMe();
  // A refresh must not move the version under the form, or it would overwrite an edit made elsewhere.
  const [stored, setStored] = useState(opened);
  const [createOrder] = useCreateOrderMutation();
  const [updateOrder] = useUpdateOrderMutation();
  const [submitItem] = useSubmitItemMutation();
  const [running, setRunning] = useState<Step>();
  const [savedId, setSavedId] = useState<string>();
  const { control, formState, handleSubmit, reset, setError, setValue } = useForm<OrderBody>({
    resolver: zodResolver(orderBody),
    defaultValues: toOrderForm(stored, company),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines', keyName: 'key' });
  const [currency, attachmentIds = []] = useWatch({ control, name: ['currency', 'attachmentIds'] });
  const isNew = !opened;

  // Leaves only after a render without the guard on unsaved changes.
  useEffect(() => {
    if (!savedId) return;
    if (isNew) replaceWithRecord('purchase_order', savedId);
    else goBack();
  }, [isNew, savedId]);

  const store = async (body: OrderBody) => {
    const edit = stored && { ...body, fxRate: body.fxRate ?? null, id: stored.id, version: stored.version };
    const saved = await (edit ? updateOrder(edit) : createOrder(body)).unwrap();
    // If the submit that follows is refused, the next try edits this draft and makes no second one.
    setStored(saved);
    reset(toOrderForm(saved, company));
    return saved;
  };

  const save = (step: Step) =>
    handleSubmit(async (body) => {
      setRunning(step);
      try {
        const { id, number, status } = await store(body);
        if (status === 'draft' && step === 'submit') await submitItem({ kind: 'purchase_order', id }).unwrap();
        if (status !== 'draft') toast.success(`Nothing changed, so ${number} stays approved`);
        else toast.success(step === 'submit' ? `${number} submitted` : `${number} saved as a draft`);
        setSavedId(id);
      } catch (error) {
        showFailure(error, setError);
      }
      setRunning(undefined);
    });

  const isRevision = !!stored && wasApproved(stored);
  const forgetRate = () => setValue('fxRate', null);
  return {
    control,
    currency,
    isRevision,
    orderId: stored?.id,
    title: stored ? `${isRevision ? 'Revise' : 'Edit'} ${stored.number}` : 'New PO',
    rateHint: currency === company.baseCurrency ? undefined : `How many ${company.baseCurrency} make 1 ${currency}`,
    lines: fields.map(({ key, id }, index) => {
      const isUsed = stored?.lines.some((line) => line.id === id && hasActivity(line));
      return { key, index, onRemove: fields.length > 1 && !isUsed ? () => remove(index) : undefined };
    }),
    addLine: () => append(BLANK_LINE as OrderBody['lines'][number]),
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
    unsaved: formState.isDirty && !savedId,
    running,
    saveDraft: save('draft'),
    submit: save('submit'),
  };
}
