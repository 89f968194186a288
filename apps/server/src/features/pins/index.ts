export { hashPin, readPinState, requirePin, setPin, suspendPin } from './pin.ts';
