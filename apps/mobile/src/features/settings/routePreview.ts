import { approversNeeded, assignApprovers, limitOf, toMoney, type Company, type User } from '@payables/domain';
import { isAway } from './people';

/** One step for each approval needed. A step with nobody in it means that the item would wait. */
export function previewRoute(amount: number, members: User[], company: Company): User[][] {
  const money = (figure: number) => toMoney(figure, company.baseCurrency);
  const approvers = members
    .filter(({ active }) => active)
    .map((member) => ({
      id: member.id,
      limit: money(limitOf(member, company.approvalLimits)),
      standInId: isAway(member, company.today) ? member.standInId : null,
    }));
  const holdersAfter = (approvedBy: string[]) => {
    const ids = assignApprovers(
      approvers,
      { baseAmount: money(amount), authors: [], approvedBy },
      0,
      company.baseCurrency,
    );
    return members.filter(({ id }) => ids.includes(id));
  };

  const first = holdersAfter([]);
  const threshold = company.secondApproverAbove === null ? null : money(company.secondApproverAbove);
  if (!first[0] || approversNeeded(money(amount), threshold) === 1) return [first];
  // Where several hold it, any one of them may go first, so the others are the second step.
  return [first, first.length > 1 ? first : holdersAfter([first[0].id])];
}
