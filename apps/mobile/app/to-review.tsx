export { ToReviewScreen as default } from '@/features/intake';
