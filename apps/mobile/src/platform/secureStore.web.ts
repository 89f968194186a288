// Browsers have no keychain. localStorage is private to the server's origin and shared by its tabs.

export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string): Promise<void> => localStorage.setItem(key, value);

export const deleteSecret = async (key: string): Promise<void> => localStorage.removeItem(key);

/** Lets one tab at a time work on a secret. Web Locks exist only on HTTPS and localhost. */
export async function holdSecret<T>(key: string, work: () => Promise<T>): Promise<T> {
  return navigator.locks ? await navigator.locks.request(key, work) : work();
}

/** Calls back when another tab changes the secret. */
export function watchSecret(key: string, onChange: () => void): () => void {
  const listener = (event: StorageEvent) => {
    if (event.key === key || event.key === null) onChange();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
