import type { StatementChoices } from '@payables/domain';
import { UnreadableFile } from '../table.ts';

/** Settles what a file leaves open, and keeps each such choice in `assumed`, for a person to check. */
export function choosing(answers: StatementChoices) {
  const assumed: StatementChoices = {};
  /** A person's answer wins over `inferred`. With neither, the question is put to them. */
  function choose<Choice extends keyof StatementChoices>(
    choice: Choice,
    question: string,
    inferred?: StatementChoices[Choice],
  ) {
    assumed[choice] = answers[choice] ?? inferred;
    if (!assumed[choice]) throw new UnreadableFile(question, choice);
    return assumed[choice];
  }
  return { assumed, choose };
}
export type Choose = ReturnType<typeof choosing>['choose'];
