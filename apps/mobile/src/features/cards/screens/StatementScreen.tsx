import type { StatementChoices } from '@payables/domain';
import { Button, Card, ImportSummary, Notice, Page, Row, TextField } from '@/components';
import { useMe } from '@/data';
import { formatAmount, formatDate } from '@/format';
import { useStatementImport } from '../hooks/useStatementImport';

const ANSWERS: Record<keyof StatementChoices, Record<string, StatementChoices>> = {
  dateOrder: { 'Day first': { dateOrder: 'day_first' }, 'Month first': { dateOrder: 'month_first' } },
  decimalMark: { 'Point, as in 12.50': { decimalMark: 'point' }, 'Comma, as in 12,50': { decimalMark: 'comma' } },
  spending: { 'Spending is positive': { spending: 'positive' }, 'Spending is negative': { spending: 'negative' } },
};

export function StatementScreen() {
  const { company } = useMe();
  const { control, result, problem, question, answer, ...statement } = useStatementImport();
  return (
    <Page
      title="Import a statement"
      nav="close"
      footer={
        !!result?.imported && (
          <Button label="Import" size="footer" loading={statement.saving} onPress={statement.confirm} />
        )
      }
    >
      <Card variant="form">
        <TextField
          control={control}
          name="cardLast4"
          label="Last 4 digits of the card"
          keyboardType="number-pad"
          maxLength={4}
        />
        <Button
          label={statement.fileName ? 'Choose another file' : 'Choose a CSV or OFX file'}
          variant="outlined"
          loading={statement.reading}
          onPress={statement.chooseFile}
        />
      </Card>
      {!!problem && (
        <Notice tone={question ? 'waiting' : 'bad'} message={problem}>
          {question &&
            Object.entries(ANSWERS[question]).map(([label, choice]) => (
              <Button key={label} label={label} variant="outlined" onPress={() => answer(choice)} />
            ))}
        </Notice>
      )}
      {result && (
        <ImportSummary fileName={statement.fileName} result={result} leftOutTitle="Left out: no date or amount">
          <Notice
            message={`Purchases should be positive here, and refunds negative. Amounts are taken as ${company.baseCurrency}.`}
          >
            {result.spending && (
              <Button
                label="Swap the signs"
                variant="outlined"
                size="small"
                onPress={() => answer({ spending: result.spending === 'positive' ? 'negative' : 'positive' })}
              />
            )}
          </Notice>
          <Card variant="rows">
            {result.firstRows.map((row, place) => (
              <Row
                key={place}
                title={row.merchant}
                note={formatDate(row.date)}
                value={formatAmount(row.amount, company.baseCurrency)}
              />
            ))}
          </Card>
        </ImportSummary>
      )}
    </Page>
  );
}
