import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder, and moves the documents folder on update. So only bare names are stored.
const folder = () => new Directory(Paths.document, 'outbox');

/** Copies a captured file to where it outlasts the app, and gives its size in bytes. */
export async function keepWaitingFile(name: string, uri: string): Promise<number> {
  folder().create({ idempotent: true });
  const copy = new File(folder(), name);
  await new File(uri).copy(copy);
  return copy.size;
}

export async function waitingFileUri(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : undefined;
}

export const waitingFileNames = async (): Promise<string[]> =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

export async function deleteWaitingFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}
