// Browsers have no keychain. localStorage is private to the server's origin and shared by its tabs.

export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string): Promise<void> => localStorage.setItem(key, value);

export const deleteSecret = async (key: string): Promise<void> => localStorage.removeItem(key);

/** Calls back when another tab changes the secret. */
export function watchSecret(key: string, onChange: () => void): () => void {
  const listener = (event: StorageEvent) => {
    if (event.key === key || event.key === null) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
