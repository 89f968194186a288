import { DEFAULT_TERMS } from '@payables/domain';
import { Button, Card, Copy, ImportSummary, Notice, PageFrame, Row } from '@/components';
import { useVendorImport } from '../hooks/useVendorImport';
import { describeTerms } from '../vendorForm';

export function VendorImportScreen() {
  const { fileName, result, problem, reading, saving, chooseFile, confirm } = useVendorImport();
  return (
    <PageFrame
      title="Import vendors"
      nav="close"
      footer={!!result?.imported && <Button label="Import" size="footer" loading={saving} onPress={confirm} />}
    >
      <Card variant="form">
        <Copy muted>
          The file needs a column headed Name. Email, Currency, Town, Country and Terms are read where they are there.
          Add bank details by hand afterwards, since spreadsheets damage account numbers.
        </Copy>
        <Button
          label={fileName ? 'Choose another file' : 'Choose a CSV file'}
          variant="outlined"
          loading={reading}
          onPress={chooseFile}
        />
      </Card>
      {!!problem && <Notice tone="bad" message={problem} />}
      {result && (
        <ImportSummary fileName={fileName} result={result}>
          {result.unusedColumns.length > 0 && <Notice message={`Not imported: ${result.unusedColumns.join(', ')}.`} />}
          <Card variant="rows">
            {result.firstRows.map(({ name, currency, terms, email, town, country }) => (
              <Row
                key={name}
                title={name}
                note={[currency, describeTerms(terms ?? DEFAULT_TERMS), email, town, country]
                  .filter(Boolean)
                  .join(' · ')}
              />
            ))}
          </Card>
        </ImportSummary>
      )}
    </PageFrame>
  );
}
