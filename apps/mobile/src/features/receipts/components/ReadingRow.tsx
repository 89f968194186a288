import type { Receipt } from '@payables/domain';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Row } from '@/components';
import { showFailure } from '@/data';
import { useReadReceiptMutation } from '@/data/endpoints/receipts';

/** For a receipt with no amount yet. It shares its state with the reading that follows a capture. */
export function ReadingRow({ receipt }: { receipt: Receipt }) {
  const [read, { isLoading, isSuccess }] = useReadReceiptMutation({ fixedCacheKey: receipt.id });
  if (isLoading)
    return <Row icon={ScanText} tone="info" title="Reading the receipt…" note="What you type meanwhile is kept." />;
  if (isSuccess) return <Row icon={ScanText} tone="neutral" title="No amount could be read" note="Type it in below." />;
  return (
    <Row
      icon={ScanText}
      tone="info"
      title="Read it from the picture"
      note="Fills in what is blank"
      onPress={() => read(receipt).unwrap().catch(showFailure)}
    />
  );
}
