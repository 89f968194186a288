export { SendingPausedNotice } from './components/SendingPausedNotice';
