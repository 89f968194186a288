export { ActivitySection } from './components/ActivitySection';
export { ApprovalActions, hasApprovalActions } from './components/ApprovalActions';
export { ApprovalNotices, Warnings } from './components/ApprovalNotices';
export { ApprovalTrail } from './components/ApprovalTrail';
export { MATCH_PILLS } from './item';
export { useDraftSaving } from './hooks/useDraftSaving';
