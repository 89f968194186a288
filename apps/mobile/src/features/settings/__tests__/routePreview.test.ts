import { DEFAULT_APPROVAL_LIMITS, type Company, type Role, type User } from '@payables/domain';
import { previewRoute } from '../routePreview';

const company: Company = {
  id: 'c',
  name: 'Harbor',
  baseCurrency: 'USD',
  country: 'US',
  timeZone: 'UTC',
  today: '2030-03-10',
  approvalLimits: DEFAULT_APPROVAL_LIMITS,
  priceTolerancePercent: 2,
  secondApproverAbove: null,
};

const member = (name: string, role: Role, extra: Partial<User> = {}): User => ({
  id: name,
  name,
  role,
  companyId: 'c',
  email: `${name}@example.com`,
  approvalLimit: null,
  active: true,
  isOperator: false,
  pushEnabled: true,
  seenModules: [],
  standInId: null,
  awayUntil: null,
  ...extra,
});

const namesFor = (amount: number, members: User[], rules: Partial<Company> = {}) =>
  previewRoute(amount, members, { ...company, ...rules }).map((step) => step.map(({ name }) => name));

const [clerk, approver, admin] = [member('cy', 'clerk'), member('ann', 'approver'), member('root', 'admin')];

it('goes to the lowest limit that covers the amount', () => {
  expect(namesFor(10_000, [clerk, approver, admin])).toEqual([['ann']]);
  expect(namesFor(10_000.01, [clerk, approver, admin])).toEqual([['root']]);
});

it('passes over deactivated people', () => {
  expect(namesFor(5, [clerk, { ...approver, active: false }])).toEqual([[]]);
});

it('adds a stand-in only through the last day away', () => {
  const team = (awayUntil: string) => [{ ...approver, standInId: 'root', awayUntil }, admin];
  expect(namesFor(5, team('2030-03-10'))).toEqual([['ann', 'root']]);
  expect(namesFor(5, team('2030-03-09'))).toEqual([['ann']]);
});

it('shows the second approver, or the lack of one', () => {
  expect(namesFor(101, [approver, admin], { secondApproverAbove: 100 })).toEqual([['ann'], ['root']]);
  expect(namesFor(101, [admin], { secondApproverAbove: 100 })).toEqual([['root'], []]);
});
