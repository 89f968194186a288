export { ApprovalRulesScreen } from './ApprovalRulesScreen';
export { AuditLogScreen } from './AuditLogScreen';
export { InviteScreen } from './InviteScreen';
export { MoreScreen } from './MoreScreen';
export { PeopleScreen } from './PeopleScreen';
export { PersonScreen } from './PersonScreen';
export { ProfileScreen } from './ProfileScreen';
export { StandInScreen } from './StandInScreen';
