import { useEffect } from 'react';
import type { KeyHandlers } from './useTypedKeys';

export function useTypedKeys({ onDigit, onErase }: KeyHandlers) {
  useEffect(() => {
    const heed = ({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) => {
      if (key === 'Backspace') onErase();
      // A key held down must not spend one of the five tries.
      else if (/^\d$/.test(key) && !repeat && !ctrlKey && !metaKey) onDigit(key);
    };
    window.addEventListener('keydown', heed);
    return () => window.removeEventListener('keydown', heed);
  }, [onDigit, onErase]);
}
