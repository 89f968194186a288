export { SendingPausedNotice } from './components/SendingPausedNotice';
export { RestoreReviewScreen } from './screens/RestoreReviewScreen';
