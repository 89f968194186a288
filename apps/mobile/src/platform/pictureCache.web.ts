/** The server forbids browsers to store its pictures. */
export async function clearPictureCache(): Promise<void> {}
