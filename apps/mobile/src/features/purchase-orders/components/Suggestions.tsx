import { foldText, type OrderBody, type OrderSuggestions } from '@payables/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch, type Control } from 'react-hook-form';
import { Card, Row, Section } from '@/components';
import { useOrderSuggestionsQuery } from '@/data/endpoints/orders';
import { formatFullDate, formatPrice, formatQty } from '@/format';
import { usePalette } from '@/theme';

const MOST_SHOWN = 4;

interface Props {
  control: Control<OrderBody>;
  onPick: (line: OrderSuggestions['lines'][number]) => void;
}

/** What was last bought from the vendor. Typing in a last line that has no price yet narrows it. */
export function Suggestions({ control, onPick }: Props) {
  const palette = usePalette();
  const [vendorId, currency, lines] = useWatch({ control, name: ['vendorId', 'currency', 'lines'] });
  const bought = useOrderSuggestionsQuery(vendorId, { skip: !vendorId }).currentData?.lines ?? [];
  const named = (line?: { desc?: string }) => foldText(line?.desc ?? '');
  const search = Number.isFinite(lines.at(-1)?.unitPrice) ? '' : named(lines.at(-1));
  const taken = lines.filter(({ unitPrice }) => Number.isFinite(unitPrice)).map(named);
  const offered = bought
    .filter((line) => line.currency === currency && named(line).includes(search) && !taken.includes(named(line)))
    .slice(0, MOST_SHOWN);
  if (offered.length === 0) return null;
  return (
    <Section small title="Last bought from this vendor">
      <Card variant="rows">
        {offered.map((line) => (
          <Row
            key={line.desc}
            title={line.desc}
            note={`${formatQty(line.qty)} × ${formatPrice(line.unitPrice, currency)} · ${formatFullDate(line.orderedAt)}`}
            right={<Plus size={20} color={palette.accent} />}
            onPress={() => onPick(line)}
          />
        ))}
      </Card>
    </Section>
  );
}
