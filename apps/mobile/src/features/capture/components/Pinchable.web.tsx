import type { PinchableProps } from './Pinchable';

/** Browsers zoom on a pinch by themselves, which keeps the gesture library out of the web script. */
export function Pinchable({ children }: PinchableProps) {
  return children;
}
