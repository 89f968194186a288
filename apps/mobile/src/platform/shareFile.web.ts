import type { RemoteFile } from './localFile';

/** Few desktop browsers have a share sheet for files, so the file is saved to the downloads folder. */
export async function shareFile({ uri, headers, name }: RemoteFile): Promise<void> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
