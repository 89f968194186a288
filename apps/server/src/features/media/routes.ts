import { mediaSchema } from '@payables/domain';
import { command, download, query } from '#platform/http/route';
import { newId } from '#platform/ids';
import { loadUpload, readUpload, receiveUpload } from './uploads.ts';

export const mediaRoutes = [
  command({
    path: '/media',
    summary: 'Upload a photo, PDF or e-invoice of up to 10 MB, as the multipart field "file"',
    access: 'member',
    creates: true,
    response: mediaSchema,
    prepare: (scope, { request }) => receiveUpload(scope, request),
    async run({ db, user }, _input, upload) {
      const fileKey = newId();
      await db
        .insertInto('media')
        .values({ ...upload, id: fileKey, uploadedBy: user.id })
        .execute();
      return { fileKey, mediaType: upload.mediaType, size: upload.size };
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
    summary: "Read an upload's type and size",
    access: 'member',
    response: mediaSchema,
    run: async (scope, { params: { fileKey } }) => ({ ...(await loadUpload(scope, fileKey)), fileKey }),
  }),
];
