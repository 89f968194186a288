import type { ExportName } from '@payables/domain';
import Download from 'lucide-react-native/icons/download';
import { RoundButton } from '@/components';
import { useExport, type SheetFilter } from '../hooks/useExport';

export function ExportButton({ name, filter, of }: { name: ExportName; filter: SheetFilter; of?: string }) {
  const { exporting, exportSheet } = useExport(name, filter);
  const label = of ? `Export ${of} as CSV` : 'Export as CSV';
  return <RoundButton icon={Download} label={label} disabled={exporting} onPress={exportSheet} />;
}
