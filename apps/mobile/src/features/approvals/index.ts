export { ActivitySection } from './components/ActivitySection';
export { ApprovalActions, hasApprovalActions } from './components/ApprovalActions';
export { ApprovalTrail } from './components/ApprovalTrail';
export { RejectionNotice } from './components/RejectionNotice';
export { WaitingScreen } from './screens/WaitingScreen';
