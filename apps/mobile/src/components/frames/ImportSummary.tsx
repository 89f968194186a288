import type { ImportResult } from '@payables/domain';
import type { ReactNode } from 'react';
import { Card } from '../basics/Card';
import { Pair } from '../basics/Pair';
import { Row } from '../basics/Row';
import { Section } from '../basics/Section';

const LISTED_ROWS = 100;

interface Props {
  fileName?: string;
  result: ImportResult;
  /** The first rows that would be added. */
  children: ReactNode;
}

/** What importing a file would do, shown before anything is saved. */
export function ImportSummary({ fileName, result: { imported, skipped, leftOut }, children }: Props) {
  return (
    <>
      <Card>
        <Pair label="File" value={fileName} />
        <Pair label="New" value={String(imported)} />
        <Pair label="Already imported" value={String(skipped)} />
        <Pair label="Left out" value={String(leftOut.length)} />
      </Card>
      {imported > 0 && <Section title="First rows">{children}</Section>}
      {leftOut.length > 0 && (
        <Section title="Left out">
          <Card variant="rows">
            {leftOut.slice(0, LISTED_ROWS).map(({ row, text }) => (
              <Row key={row} title={`Row ${row}`} note={text} />
            ))}
            {leftOut.length > LISTED_ROWS && <Row title={`And ${leftOut.length - LISTED_ROWS} more`} />}
          </Card>
        </Section>
      )}
    </>
  );
}
