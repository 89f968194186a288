import { Directory, Paths } from 'expo-file-system';

/** Where a file waits for the share sheet. The app that takes it may read it later, so it stays until sign-out. */
export const sharedCopies = () => new Directory(Paths.cache, 'shared');
