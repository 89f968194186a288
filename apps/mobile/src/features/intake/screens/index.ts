export { ToReviewScreen } from './ToReviewScreen';
