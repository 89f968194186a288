import { useRef, useState } from 'react';
import { OFFLINE, toFailure } from '@/data';
import { usePinStateQuery } from '@/data/endpoints/payments';

export const PIN_LENGTH = 6;
const NO_ANSWER = 'No answer came. Enter your PIN again: nothing will be done twice.';
const LOCK_POLL_MS = 15_000;

/** Does the guarded thing and answers its failure, if any. */
export type PinAction = (pin: string) => Promise<unknown>;

export function usePinEntry(act: PinAction) {
  const state = usePinStateQuery(undefined, { pollingInterval: LOCK_POLL_MS });
  // Taps can arrive faster than renders, and the sixth must act exactly once.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const [problem, setProblem] = useState<string>();
  const keep = (next: string) => {
    digits.current = next;
    setCount(next.length);
  };

  const press = async (digit: string) => {
    if (digits.current.length === PIN_LENGTH) return;
    keep(digits.current + digit);
    setProblem(undefined);
    if (digits.current.length < PIN_LENGTH) return;
    const error = await act(digits.current);
    if (!error) return;
    const { status, reasons, message } = toFailure(error);
    setProblem(status === 0 && message !== OFFLINE.message ? NO_ANSWER : (reasons[0]?.message ?? message));
    keep('');
    void state.refetch();
  };

  const erase = () => {
    if (digits.current.length < PIN_LENGTH) keep(digits.current.slice(0, -1));
  };

  return { state, count, busy: count === PIN_LENGTH, problem, press, erase };
}
