import type { Invoice } from '@payables/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LoadFailure, Page, Spinner } from '@/components';
import { useMe } from '@/data';
import { useInvoiceQuery } from '@/data/endpoints/invoices';

import { EditorLayout } from '../components/EditorLayout';
import { useInvoiceEditor, type EditorStart } from '../hooks/useInvoiceEditor';
import { blankForm, creditNoteFor, formOf } from '../invoiceForm';

export function InvoiceEditorScreen() {
  const { id, creditFor, fileKeys } = useLocalSearchParams<{ id?: string; creditFor?: string; fileKeys?: string }>();
  const { company } = useMe();
  const sourceId = id ?? creditFor;
  const query = useInvoiceQuery(sourceId ?? skipToken);
  // The form starts once. Later refreshes of the record must not pull it from under the person typing.
  const [source, setSource] = useState<Invoice>();
  if (!source && query.data && !query.isFetching) setSource(query.data);

  if (!sourceId) return <Editor values={blankForm(company.baseCurrency)} capturedKeys={fileKeys?.split(',') ?? []} />;
  if (source && id) return <Editor values={formOf(source)} invoice={source} capturedKeys={[]} />;
  if (source) return <Editor values={creditNoteFor(source, company.today)} capturedKeys={[]} />;
  return (
    <Page title="Invoice" nav="close">
      {query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Spinner />}
    </Page>
  );
}

function Editor(start: EditorStart) {
  return <EditorLayout editor={useInvoiceEditor(start)} />;
}
