import type { Invoice, MatchException } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LoadFailure, PageFrame, Spinner } from '@/components';
import { useMe, useSettled } from '@/data';
import { useInvoiceQuery } from '@/data/endpoints/invoices';

import { EditorLayout } from '../components/EditorLayout';
import { useInvoiceEditor, type EditorStart } from '../hooks/useInvoiceEditor';
import { blankForm, creditNoteFor, formOf } from '../invoiceForm';

type Params = { id?: string; creditFor?: string; exception?: MatchException['code']; fileKeys?: string };

export function InvoiceEditorScreen() {
  const { id, creditFor, exception, fileKeys } = useLocalSearchParams<Params>();
  const { company } = useMe();
  const sourceId = id ?? creditFor;
  // The form starts once. Later refreshes of the record must not pull it from under the person typing.
  const [source, setSource] = useState<Invoice>();
  const query = useInvoiceQuery(sourceId && !source ? sourceId : skipToken);
  if (useSettled(query) && !source && query.data && !query.isFetching) setSource(query.data);

  const captured = fileKeys?.split(',') ?? [];
  if (!sourceId)
    return <Editor values={{ ...blankForm(company.baseCurrency), fileKeys: captured }} capturedKeys={captured} />;
  // A colleague may have submitted it since the list was drawn.
  if (source && id && !source.actions.includes('edit'))
    return <Redirect href={{ pathname: '/invoice/[id]', params: { id } }} />;
  if (source && id) return <Editor values={formOf(source)} invoice={source} capturedKeys={[]} />;
  if (source) return <Editor values={creditNoteFor(source, company.today, exception)} capturedKeys={[]} />;
  return (
    <PageFrame title="Invoice" nav="close">
      {query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Spinner />}
    </PageFrame>
  );
}

function Editor(start: EditorStart) {
  return <EditorLayout editor={useInvoiceEditor(start)} />;
}
