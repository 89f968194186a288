import { Loaded, Section } from '@/components';
import { usePairedReceiptQuery } from '@/data/endpoints/cards';
import { DocumentView } from '@/features/capture';
import { ReceiptLine } from './ReceiptLine';

const PICTURE_HEIGHT = 260;

export function PairedReceipt({ chargeId }: { chargeId: string }) {
  const query = usePairedReceiptQuery(chargeId);
  return (
    <Section title="Paired with" small>
      <Loaded query={query}>
        {(receipt) => (
          <>
            <ReceiptLine receipt={receipt} />
            <DocumentView fileKeys={[receipt.fileKey]} height={PICTURE_HEIGHT} />
          </>
        )}
      </Loaded>
    </Section>
  );
}
