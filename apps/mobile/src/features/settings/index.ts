export { ApprovalRulesScreen } from './screens/ApprovalRulesScreen';
export { AuditLogScreen } from './screens/AuditLogScreen';
export { InviteScreen } from './screens/InviteScreen';
export { MoreScreen } from './screens/MoreScreen';
export { PeopleScreen } from './screens/PeopleScreen';
export { PersonScreen } from './screens/PersonScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { StandInScreen } from './screens/StandInScreen';
