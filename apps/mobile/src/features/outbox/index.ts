export { OutboxStrip } from './components/OutboxStrip';
export { PendingPill, usePendingCards } from './components/PendingCard';
export { SignOutButton } from './components/SignOutButton';
export { useKeptPages } from './hooks/useKeptPages';
export { keepPages, queueReceipt } from './queueCapture';
export { openOutbox } from './wording';
