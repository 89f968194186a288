import type { LineMatch } from '@payables/domain';
import Link from 'lucide-react-native/icons/link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Copy, Notice, NumberField, PickField, RoundButton, TextField } from '@/components';
import { formatAmount, formatPrice, formatQty } from '@/format';
import { space } from '@/theme';

import type { InvoiceEditor } from '../hooks/useInvoiceEditor';
import { amountOfLines, suggestLinks } from '../invoiceForm';

interface Props {
  editor: InvoiceEditor;
  index: number;
  onRemove: () => void;
}

export function LineCard({ editor, index, onRemove }: Props) {
  const { values, order } = editor;
  const { control } = editor.form;
  const line = values.lines[index];
  const suggested = order && line && !line.poLineId ? suggestLinks(line, values.lines, order) : [];
  const title = `Line ${index + 1}`;
  const orderedChoices = order?.lines.map(({ id, desc, qty, unitPrice, receivedQty, billedQty }) => ({
    value: id,
    label: desc,
    note: `${formatQty(qty)} at ${formatPrice(unitPrice, order.currency)} · ${formatQty(receivedQty)} received · ${formatQty(billedQty)} billed`,
  }));
  return (
    <View role="group" aria-label={title}>
      <Card variant="form" style={styles.card}>
        <View style={styles.head}>
          <Copy variant="overline" muted style={styles.fill}>
            {title}
          </Copy>
          <Copy variant="strong">
            {formatAmount(amountOfLines(values.lines.slice(index, index + 1), values.currency), values.currency)}
          </Copy>
          <RoundButton bare icon={Trash2} label={`Remove line ${index + 1}`} onPress={onRemove} />
        </View>
        <TextField control={control} name={`lines.${index}.desc`} label="Description" />
        <View style={styles.pair}>
          <NumberField control={control} name={`lines.${index}.qty`} label="Quantity" style={styles.fill} />
          <NumberField
            control={control}
            name={`lines.${index}.unitPrice`}
            label="Unit price"
            signed
            style={styles.fill}
          />
        </View>
        {orderedChoices && (
          <PickField
            control={control}
            name={`lines.${index}.poLineId`}
            label="PO line"
            options={[{ value: null, label: 'Not on the PO' }, ...orderedChoices]}
          />
        )}
        {suggested.map(({ id, desc }) => (
          <Button
            key={id}
            label={`Link to ${desc}`}
            icon={Link}
            variant="outlined"
            size="small"
            onPress={() => editor.form.setValue(`lines.${index}.poLineId`, id)}
          />
        ))}
        <LineVerdict match={editor.check?.lines[index]} />
        <TextField
          control={control}
          name={`lines.${index}.accountCode`}
          label="Account code"
          placeholder={order?.lines.find(({ id }) => id === values.lines[index]?.poLineId)?.accountCode ?? 'Optional'}
          autoCorrect={false}
        />
      </Card>
    </View>
  );
}

function LineVerdict({ match }: { match: LineMatch | undefined }) {
  if (match?.reasons.length)
    return match.reasons.map(({ code, message }) => <Notice key={code} tone="bad" message={message} />);
  if (!match?.po) return null;
  return (
    <Notice
      tone="good"
      message={`Matched: ${formatQty(match.po.orderedQty)} ordered, ${formatQty(match.po.receivedQty)} received.`}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { paddingTop: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: -space.sm, marginRight: -space.md },
  pair: { flexDirection: 'row', gap: space.md },
});
