/** Loads something costly at its first use and keeps it. */
export function once<T>(load: () => T): () => T {
  let kept: { value: T } | undefined;
  return () => (kept ??= { value: load() }).value;
}
