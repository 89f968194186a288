import { skipToken } from '@reduxjs/toolkit/query';
import { invoiceCheckBody, type InvoiceBody, type InvoiceCheck, type Reason } from '@payables/domain';
import { useMemo } from 'react';

import { useAtPause } from '@/components';
import { useCheckInvoiceQuery } from '@/data/endpoints/invoices';

/** What submitting would find, asked whenever typing pauses. `blockersOf` answers only for the very values asked about. */
export function useLiveCheck(
  body: InvoiceBody,
  id?: string,
): { check?: InvoiceCheck; blockersOf: (sent: InvoiceBody) => Reason[] } {
  const textOf = (values: InvoiceBody) => JSON.stringify({ ...values, id });
  const settled = useAtPause(textOf(body));

  const asked = useMemo(() => invoiceCheckBody.safeParse(JSON.parse(settled)).data, [settled]);
  const { data, currentData, isError } = useCheckInvoiceQuery(asked?.vendorId ? asked : skipToken);
  // Results are matched to lines by position, so an answer about another number of lines would mislead.
  const usable = asked?.vendorId && !isError && data?.lines.length === body.lines?.length;
  return {
    check: usable ? data : undefined,
    blockersOf: (sent) => (textOf(sent) === settled && currentData?.blockers) || [],
  };
}
