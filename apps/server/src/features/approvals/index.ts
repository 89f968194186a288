export { addAuthor, dropApproval, loadApproval, openApproval } from './approval-record.ts';
export { alertDeciders, closeApproval, reroutePending } from './assign.ts';
export { chaseApprovals } from './chase.ts';
export { isEditable, isHeld, type ItemType, type ItemTypes } from './item-type.ts';
export { moveItem, requireEditor } from './move-item.ts';
export { waitingTotals, withApprovals } from './queries.ts';
export { baseTotal, lastApprovedRate, missingRate, rateFor } from './rates.ts';
export { approvalRoutes } from './routes.ts';
export { currentWarnings } from './submit-item.ts';
