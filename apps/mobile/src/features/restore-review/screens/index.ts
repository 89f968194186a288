export { RestoreReviewScreen } from './RestoreReviewScreen';
