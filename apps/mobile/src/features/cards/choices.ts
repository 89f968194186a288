import type { StatementChoices } from '@payables/domain';

export type Question = keyof StatementChoices;

const QUESTIONS: Record<Question, { swap: string; labels: Record<string, string> }> = {
  dateOrder: { swap: 'Swap day and month', labels: { day_first: 'Day first', month_first: 'Month first' } },
  decimalMark: { swap: 'Swap the decimal mark', labels: { point: 'Point, as in 12.50', comma: 'Comma, as in 12,50' } },
  spending: {
    swap: 'Swap spent and refunded',
    labels: { positive: 'Spending is positive', negative: 'Spending is negative' },
  },
};

export const answersTo = (question: Question) =>
  Object.entries(QUESTIONS[question].labels).map(([value, label]) => ({
    label,
    answer: { [question]: value } as StatementChoices,
  }));

/** The other answer to each thing that a reading assumed. */
export const swapsOf = (assumed: StatementChoices) =>
  (Object.keys(assumed) as Question[]).flatMap((question) =>
    answersTo(question)
      .filter(({ answer }) => answer[question] !== assumed[question])
      .map(({ answer }) => ({ label: QUESTIONS[question].swap, answer })),
  );
