export { mediaRoutes } from './routes.ts';
export { readUpload, requireUploads } from './uploads.ts';
