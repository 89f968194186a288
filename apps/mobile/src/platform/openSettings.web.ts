/** A page may not open the browser's site settings, so the caller explains the way there. */
export function openSettings(): Promise<boolean> {
  return Promise.resolve(false);
}
