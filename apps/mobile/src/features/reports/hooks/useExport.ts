import type { ExportFilter, ExportName } from '@payables/domain';
import { useState } from 'react';
import { shareDownload } from '@/data';
import { decimalMark } from '@/format';

export type SheetFilter = Omit<ExportFilter, 'decimal'>;

export function useExport(name: ExportName, filter: SheetFilter) {
  const [exporting, setExporting] = useState(false);
  async function exportSheet() {
    const decimal = decimalMark === ',' ? 'comma' : 'point';
    const given = Object.entries({ ...filter, decimal }).filter(([, value]) => value);
    const fileName = [name, filter.asOf, filter.from, filter.to].filter(Boolean).join('_');
    setExporting(true);
    await shareDownload(`/exports/${name}?${new URLSearchParams(given)}`, `${fileName}.csv`, 'text/csv');
    setExporting(false);
  }
  return { exporting, exportSheet };
}
