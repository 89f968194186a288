export interface KeyHandlers {
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** Only a browser has a keyboard to type a PIN on. */
export const useTypedKeys: (handlers: KeyHandlers) => void = () => {};
