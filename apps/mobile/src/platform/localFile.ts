/** A file on this device that has not been uploaded yet. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** A file on the server, with the headers that let this user download it. */
export interface RemoteFile {
  uri: string;
  headers?: Record<string, string>;
  name: string;
  type: string;
}
