import { mediaInfoSchema, mediaSchema } from '@payables/domain';
import { command, download, query } from '#platform/http/route';
import { uploadedBytes } from '#platform/http/upload';
import { countPages } from './count-pages.ts';
import { loadUpload, readUpload, recordUpload, storeBytes } from './uploads.ts';

export const mediaRoutes = [
  command({
    path: '/media',
    summary: 'Upload a photo, PDF or e-invoice of up to 10 MB, as the multipart field "file"',
    access: 'member',
    creates: true,
    response: mediaSchema,
    prepare: async (scope, { request }) => storeBytes(scope, await uploadedBytes(request)),
    async run(tx, _input, upload) {
      return { fileKey: await recordUpload(tx, upload), mediaType: upload.mediaType, size: upload.size };
    },
  }),
  download({
    path: '/media/:fileKey',
    summary: 'Download an upload, byte for byte',
    access: 'member',
    run: (scope, { params }) => readUpload(scope, params.fileKey),
  }),
  query({
    path: '/media/:fileKey/info',
    summary: "Read an upload's type, size and number of pages",
    access: 'member',
    response: mediaInfoSchema,
    async run(scope, { params: { fileKey } }) {
      const upload = await loadUpload(scope, fileKey);
      return { ...upload, fileKey, pageCount: await countPages(scope, upload) };
    },
  }),
];
