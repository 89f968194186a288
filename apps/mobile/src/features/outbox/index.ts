export { OutboxStrip } from './components/OutboxStrip';
export { PendingPill, usePendingCards } from './components/PendingCard';
export { SignOutButton } from './components/SignOutButton';
export { keepPages, queueReceipt } from './queueCapture';
export { openOutbox, toastPending } from './wording';
