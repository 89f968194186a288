/** A phone's camera takes full-size photos from the moment it reports ready. */
export function prepareCamera(): Promise<void> {
  return Promise.resolve();
}
