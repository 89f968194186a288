export { RestoreReviewScreen as default } from '@/features/restore-review';
