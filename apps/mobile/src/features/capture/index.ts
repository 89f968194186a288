export { DocumentExcerpt } from './components/DocumentExcerpt';
export { DocumentPane } from './components/DocumentPane';
export { DocumentView } from './components/DocumentView';
export type { Spot } from './components/PagePicture';
export { PhotoField } from './components/PhotoField';
export { Thumbnail } from './components/Thumbnail';
export { FileDrop } from './components/FileDrop';
export { QueuedUploads } from './components/QueuedUploads';
export { queueFiles } from './queueFiles';
