export { WaitingScreen as default } from '@/features/approvals';
