import type { LocalFile } from './localFile';

export interface DropListener {
  onHover: (hovering: boolean) => void;
  onDrop: (files: LocalFile[]) => void;
}

/** Only a browser has files dropped on it. The function returned stops the watch. */
export const watchFileDrops: (listener: DropListener) => () => void = () => () => {};
