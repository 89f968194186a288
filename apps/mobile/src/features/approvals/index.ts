export { ActivitySection } from './components/ActivitySection';
export { ApprovalActions, hasApprovalActions } from './components/ApprovalActions';
export { ApprovalNotices } from './components/ApprovalNotices';
export { ApprovalTrail } from './components/ApprovalTrail';
export { WaitingScreen } from './screens/WaitingScreen';
