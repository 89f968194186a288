import type { StatementChoices, StatementResult } from '@payables/domain';
import { Fragment } from 'react';
import { Button, Card, Copy, ImportSummary, Pair, Row } from '@/components';
import { formatAmount, formatFullDate } from '@/format';
import { swapsOf } from '../choices';

interface Props {
  fileName?: string;
  result: StatementResult;
  onAnswer: (choices: StatementChoices) => void;
}

export function StatementPreview({ fileName, result, onAnswer }: Props) {
  const { period, totals, assumed, firstRows } = result;
  return (
    <>
      <Card>
        <Pair label="From" value={formatFullDate(period.from)} />
        <Pair label="To" value={formatFullDate(period.to)} />
        {totals.map(({ currency, spent, credited }) => (
          <Fragment key={currency}>
            <Pair strong label="Spent" value={formatAmount(spent, currency)} />
            <Pair label="Refunded or repaid" value={formatAmount(credited, currency)} />
          </Fragment>
        ))}
        <Copy variant="small" muted>
          Check these against the statement before you import it.
        </Copy>
        {swapsOf(assumed).map(({ label, answer }) => (
          <Button key={label} label={label} variant="outlined" size="small" onPress={() => onAnswer(answer)} />
        ))}
      </Card>
      <ImportSummary fileName={fileName} result={result}>
        <Card variant="rows">
          {firstRows.map(({ merchant, date, amount, currency }, place) => (
            <Row key={place} title={merchant} note={formatFullDate(date)} value={formatAmount(amount, currency)} />
          ))}
        </Card>
      </ImportSummary>
    </>
  );
}
