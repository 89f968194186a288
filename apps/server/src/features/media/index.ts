export { mediaRoutes } from './routes.ts';
export { readThumbnail } from './thumbnails.ts';
export {
  acceptedType,
  isEInvoice,
  readUpload,
  recordUpload,
  requireUploads,
  storeBytes,
  type StoredBytes,
} from './uploads.ts';
