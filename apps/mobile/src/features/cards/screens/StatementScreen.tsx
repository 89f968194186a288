import { Button, Card, Notice, PageFrame, TextField } from '@/components';
import { answersTo } from '../choices';
import { StatementPreview } from '../components/StatementPreview';
import { useStatementImport } from '../hooks/useStatementImport';

export function StatementScreen() {
  const { control, result, problem, question, answer, ...statement } = useStatementImport();
  return (
    <PageFrame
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
            answersTo(question).map(({ label, answer: choice }) => (
              <Button key={label} label={label} variant="outlined" onPress={() => answer(choice)} />
            ))}
        </Notice>
      )}
      {result && <StatementPreview fileName={statement.fileName} result={result} onAnswer={answer} />}
    </PageFrame>
  );
}
