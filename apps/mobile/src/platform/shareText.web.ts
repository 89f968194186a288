/** Most desktop browsers have no share sheet; callers offer Copy there. */
export const canShareText = (): boolean => typeof navigator.share === 'function';

export async function shareText(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  }
}
