import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { keepFile, showFailure, useKeptForm } from '@/data';
import type { LocalFile } from '@/platform/localFile';
import { waitingFileUri } from '@/platform/waitingFiles';

type Page = LocalFile & { keptAs?: string };

async function reopen(keptAs: string): Promise<Page[]> {
  const uri = await waitingFileUri(keptAs);
  return uri ? [{ uri, keptAs, name: 'photo.jpg', type: 'image/jpeg' }] : [];
}

/** The pages photographed so far. Until they are `queued`, they outlast the app as an unfinished form. */
export function useKeptPages({ queued }: { queued: boolean }) {
  const [pages, setPages] = useState<Page[]>([]);
  const form = useForm<{ files: string[] }>({ defaultValues: { files: [] } });
  useKeptForm(form, { pathname: '/capture', title: 'Photographed invoice', unsaved: pages.length > 0 && !queued });

  // After useKeptForm's own effect, which has put the names back.
  useEffect(() => {
    const names = form.getValues('files');
    if (names.length > 0) Promise.all(names.map(reopen)).then((found) => setPages(found.flat()), showFailure);
  }, [form]);

  function change(next: Page[]) {
    form.setValue(
      'files',
      next.flatMap(({ keptAs }) => keptAs ?? []),
    );
    setPages(next);
  }

  return {
    pages,
    async add(photo: LocalFile) {
      const keptAs = await keepFile(photo).catch((error: unknown) => void showFailure(error));
      change([...pages, { ...photo, keptAs }]);
    },
    dropLast: () => change(pages.slice(0, -1)),
  };
}
