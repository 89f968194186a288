import type { DropListener } from './fileDrop';

export function watchFileDrops({ onHover, onDrop }: DropListener): () => void {
  const watch = new AbortController();
  // Entering a child is reported before leaving its parent, so only a count tells when the window was left.
  let depth = 0;
  const on = (name: 'dragenter' | 'dragover' | 'dragleave' | 'drop', heed: (files: FileList) => void) =>
    window.addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        heed(event.dataTransfer.files);
      },
      { signal: watch.signal },
    );
  on('dragenter', () => onHover(++depth > 0));
  on('dragover', () => {});
  on('dragleave', () => onHover(--depth > 0));
  on('drop', (files) => {
    depth = 0;
    onHover(false);
    onDrop(Array.from(files, (file) => ({ uri: URL.createObjectURL(file), name: file.name, type: file.type })));
  });
  return () => watch.abort();
}
