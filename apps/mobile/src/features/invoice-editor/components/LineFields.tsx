import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Notice, Pill, Row, Section } from '@/components';
import { formatAmount, formatPrice, formatQty } from '@/format';
import { space, usePalette } from '@/theme';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { amountOfLines, isFigure, type LineForm } from '../invoiceForm';
import { LineCard } from './LineCard';

/** An invoice of more lines folds them into rows and opens one at a time, which keeps typing quick at any length. */
const UNFOLDED = 5;
const LISTED = 20;

export function LineFields({ editor }: { editor: InvoiceEditor }) {
  const { lineKeys, values, check, refusedLines } = editor;
  const [opened, setOpened] = useState<number>();
  const [listsAll, setListsAll] = useState(false);
  const [refused, setRefused] = useState<number>();
  // It stays open once its error clears, since someone is typing in it.
  if (refusedLines[0] !== refused) {
    setRefused(refusedLines[0]);
    if (refusedLines.length > 0) setOpened(refusedLines[0]);
  }

  const rows = lineKeys.flatMap((key, index) => {
    const line = values.lines[index];
    if (!line) return [];
    const remove = () => {
      if (lineKeys.length > UNFOLDED) setOpened(undefined);
      editor.removeLine(index);
    };
    if (lineKeys.length <= UNFOLDED || index === opened)
      return <LineCard key={key} editor={editor} index={index} onRemove={remove} />;
    const fault = refusedLines.includes(index) ? 'Incomplete' : check?.lines[index]?.reasons[0]?.message;
    if (index >= LISTED && !listsAll && !fault) return [];
    return <FoldedLine key={key} {...line} index={index} currency={values.currency} fault={fault} onOpen={setOpened} />;
  });

  function addLine() {
    setOpened(lineKeys.length);
    editor.addLine();
  }

  return (
    <Section title="Lines">
      {editor.unsure.includes('lines') && <Pill label="Unsure: check these" tone="waiting" icon={ScanText} />}
      <View style={{ gap: lineKeys.length > UNFOLDED ? space.sm : space.md }} onFocus={() => editor.inspect('lines')}>
        {rows}
      </View>
      {rows.length < lineKeys.length && (
        <Button label={`Show all ${lineKeys.length} lines`} variant="text" onPress={() => setListsAll(true)} />
      )}
      {!!editor.linesError && <Notice tone="bad" message={editor.linesError} />}
      <Button label="Add line" icon={Plus} variant="outlined" onPress={addLine} />
    </Section>
  );
}

interface FoldedProps extends LineForm {
  index: number;
  currency: string;
  fault?: string;
  onOpen: (index: number) => void;
}

// The form hands out new line objects at each keystroke, so this takes their values one by one.
const FoldedLine = memo(function FoldedLine({ index, currency, fault, onOpen, ...line }: FoldedProps) {
  const palette = usePalette();
  const qty = isFigure(line.qty) ? formatQty(line.qty) : '?';
  const price = isFigure(line.unitPrice) ? formatPrice(line.unitPrice, currency) : '?';
  const figures = `${qty} × ${price}${line.poLineId ? ' · on the PO' : ''}`;
  return (
    <Card variant="rows">
      <Row
        title={`${index + 1}. ${line.desc || 'No description'}`}
        note={figures}
        value={formatAmount(amountOfLines([line], currency), currency)}
        right={<ChevronDown size={18} color={palette.muted} />}
        onPress={() => onOpen(index)}
      />
      {!!fault && (
        <View style={{ padding: space.sm }}>
          <Notice tone="bad" message={fault} />
        </View>
      )}
    </Card>
  );
});
