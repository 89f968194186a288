export { PinPad } from './components/PinPad';
export { SourcePayments } from './components/SourcePayments';
