import type { Figure } from '@payables/domain';
import { Copy, TotalBar } from '@/components';
import { foreignNote } from '../wording';

export function FigureBar({ label, of }: { label: string; of?: { currency: string; total: Figure } }) {
  if (!of) return null;
  const note = foreignNote(of.total);
  return (
    <>
      <TotalBar label={label} amount={of.total.amount} currency={of.currency} />
      {!!note && (
        <Copy variant="caption" muted style={{ textAlign: 'right' }}>
          {note}
        </Copy>
      )}
    </>
  );
}
