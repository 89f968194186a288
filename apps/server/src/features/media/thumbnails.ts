import type { CompanyScope } from '#platform/scope';
import { loadUpload } from './uploads.ts';

/** Drawn once and kept beside its upload. Backups leave it out, since it can be drawn again. */
export async function readThumbnail(scope: CompanyScope, fileKey: string) {
  const { files, reader } = scope.services;
  const { sha256 } = await loadUpload(scope, fileKey);
  const name = `${sha256}.thumbnail`;
  const kept = await files.get(scope.company.id, name).catch(() => null);
  if (kept) return kept;
  const drawn = await reader.renderPage(await files.get(scope.company.id, sha256), 1, 'thumbnail');
  // A full disk must not blank the gallery.
  await files.put(scope.company.id, name, drawn).catch(() => undefined);
  return drawn;
}
