import { addDays, isOpenOrder, type Invoice, type PurchaseOrder, type Vendor } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import { useFieldArray, useForm, useFormState, type Path } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { flash } from '@/components';
import { itemsOf, useMe, type SaveStep } from '@/data';
import { useOrderQuery, useOrdersInfiniteQuery } from '@/data/endpoints/orders';
import { useVendorQuery } from '@/data/endpoints/vendors';
import { useUpload } from '@/features/capture';

import { missingFields, unsureFields, type PrintedField } from '../documentReading';
import { blankLine, bodyOf, differenceOf, linesPlusTax, unbilledLines, type InvoiceForm } from '../invoiceForm';
import { useArrivedReading } from './useArrivedReading';
import { useLiveCheck } from './useLiveCheck';
import { useReading } from './useReading';
import { useReviewWalk } from './useReviewWalk';
import { useSaving } from './useSaving';
import { useShownValues } from './useShownValues';

export interface EditorStart {
  values: InvoiceForm;
  /** The draft being edited. */
  invoice?: Invoice;
  /** Files just captured, which are still to be read. */
  capturedKeys: string[];
}

/** A draft or pending PO counts where it is a revision, since the last approved one is still in force. */
const BILLABLE = 'approved,sent,partially_received,received,draft,pending';
/** From this width the document stands beside the form. */
const DESK_WIDTH = 900;

export function useInvoiceEditor({ values: start, invoice, capturedKeys }: EditorStart) {
  const { baseCurrency } = useMe().company;
  const form = useForm<InvoiceForm>({ defaultValues: start });
  const { control, setValue, getValues, getFieldState, clearErrors, subscribe } = form;
  const lines = useFieldArray({ control, name: 'lines', keyName: 'key' });
  const values = useShownValues(form);
  const { errors } = useFormState({ control });
  const { vendorId, poId, issueDate, fileKeys } = values;

  const walk = useReviewWalk(invoice);
  const saving = useSaving(invoice, form, values, walk.findNext, {
    values: start,
    isCaptured: capturedKeys.length > 0,
  });
  const captured = useReading(capturedKeys, form, start);
  const arrived = useArrivedReading(saving.stored, form, saving.setStored);
  const reading = walk.arrival ? arrived : captured;
  const atDesk = useWindowDimensions().width >= DESK_WIDTH;
  const [inspected, setInspected] = useState<PrintedField[]>([]);
  const [currencyChosen, setCurrencyChosen] = useState(start.vendorId !== null);

  const vendor = useVendorQuery(vendorId || skipToken).currentData;
  const order = useOrderQuery(poId ?? skipToken).currentData;
  const openOrders = itemsOf(
    useOrdersInfiniteQuery(vendorId ? { vendorId, status: BILLABLE, limit: 200 } : skipToken).currentData,
  ).filter(({ status, revision }) => revision > 1 || isOpenOrder(status));
  const orders = order && !openOrders.some(({ id }) => id === order.id) ? [order, ...openOrders] : openOrders;

  const upload = useUpload((added) => setValue('fileKeys', [...getValues('fileKeys'), ...added]));
  const { check, blockersOf } = useLiveCheck(bodyOf(values, baseCurrency), saving.stored?.id);

  // A refusal is about the value that was sent, so it goes when that value changes.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const field = name as Path<InvoiceForm> | undefined;
          if (field && getFieldState(field).invalid) clearErrors(field);
        },
      }),
    [subscribe, getFieldState, clearErrors],
  );

  // The due date follows the vendor's terms until it is read or typed.
  const termsDate = vendor && issueDate && issueDate >= '1900' ? addDays(issueDate, vendor.terms.netDays) : undefined;
  const lastTermsDate = useRef<string>(undefined);
  const isReading = reading.state.step === 'reading';
  useEffect(() => {
    if (!termsDate || isReading) return;
    const dueDate = getValues('dueDate');
    if (!dueDate || dueDate === lastTermsDate.current) setValue('dueDate', termsDate);
    lastTermsDate.current = termsDate;
  }, [termsDate, isReading, getValues, setValue]);

  const read = reading.state.step === 'read' ? reading.state : undefined;
  const spotOf = (name: PrintedField | undefined) => name && read?.spots[name];
  const difference = differenceOf(values);

  function linkOrder(picked: PurchaseOrder | undefined) {
    if (picked) setValue('currency', picked.currency);
    const typed = getValues('lines');
    // A credit note's link frees goods to be billed again, so only a person makes one.
    const linkable = getValues('kind') === 'invoice' ? picked : undefined;
    if (linkable && typed.length === 0) return lines.replace(unbilledLines(linkable));
    for (const [index, line] of typed.entries()) {
      const same = linkable?.lines.find(({ id, desc }) => id === line.poLineId || desc === line.desc);
      setValue(`lines.${index}.poLineId`, same?.id ?? null);
    }
  }

  return {
    form,
    values,
    baseCurrency,
    fileKeys,
    upload,
    removeDocument: () => setValue('fileKeys', []),
    isNew: !invoice,
    beside: atDesk && fileKeys.length > 0,
    walk,
    reading,
    first: read?.first ?? [],
    read: read?.reading,
    unsure: read ? unsureFields(read.reading, values) : [],
    missing: read ? missingFields(values) : [],
    lacksRate: values.currency !== baseCurrency && !values.fxRate,
    turns: read?.turns,
    inspected,
    spotOf,
    inspect: (name: PrintedField) => setInspected((earlier) => [...earlier.filter((other) => other !== name), name]),
    orders,
    order,
    check,
    duplicate: check?.blockers.find(({ code }) => code === 'duplicate'),
    lineKeys: lines.fields.map(({ key }) => key),
    linesError: values.lines.length === 0 ? errors.lines?.message : undefined,
    refusedLines: Object.keys(errors.lines ?? {})
      .map(Number)
      .filter(Number.isInteger),
    linesPlusTax: linesPlusTax(values),
    difference,
    busy: saving.busy,
    discard: saving.discard,
    hasUnsavedWork: saving.unsaved,
    vendorPicked(picked: Vendor) {
      if (order && order.vendorId !== picked.id) setValue('poId', null);
      if (!currencyChosen && !read?.reading.currency) setValue('currency', picked.currency);
    },
    currencyPicked: () => setCurrencyChosen(true),
    orderPicked: (id: string | null) => linkOrder(orders.find((candidate) => candidate.id === id)),
    addLine: () => lines.append(blankLine),
    removeLine: lines.remove,
    addDifference() {
      const desc = difference < 0 ? 'Discount' : 'Other charges';
      lines.append({ ...blankLine, desc, unitPrice: difference }, { shouldFocus: false });
      clearErrors('total');
    },
    save(intent: SaveStep) {
      if (upload.state.step !== 'idle') return flash.error('The document has not gone up yet.');
      clearErrors();
      const body = bodyOf(getValues(), baseCurrency);
      void saving.save(body, getValues('currency'), intent, blockersOf(body));
    },
  };
}

export type InvoiceEditor = ReturnType<typeof useInvoiceEditor>;
