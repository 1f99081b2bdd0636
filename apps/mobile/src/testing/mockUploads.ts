import { buildErrorReply, mockServer } from './mockServer';

const UPLOAD_PATH_PATTERN = /^\/media\/.+\/upload$/;

/**
 * Answers the upload routes, and collects the bytes in `bytesByMediaId`.
 * A test may replace `replyToChunk` to lose, delay or refuse a response.
 */
export function mockUploads() {
  const getMediaId = ({ url }) => url.split('/')[2];
  const getBytes = (request) => uploads.bytesByMediaId[getMediaId(request)] ?? Buffer.alloc(0);
  const buildOffsetReply = (request) => [
    204,
    null,
    { 'upload-offset': `${getBytes(request).length}` },
  ];

  const uploads = {
    bytesByMediaId: {},
    replyToChunk: (request) => uploads.storeChunk(request),
    storeChunk(request, byteCount = request.data.byteLength) {
      if (Number(request.headers['Upload-Offset']) !== getBytes(request).length) {
        return buildErrorReply(409, 'upload_offset_mismatch');
      }
      const chunk = new Uint8Array(request.data).subarray(0, byteCount);
      uploads.bytesByMediaId[getMediaId(request)] = Buffer.concat([getBytes(request), chunk]);
      return buildOffsetReply(request);
    },
  };

  mockServer
    .onPost('/media')
    .reply(({ data }) => [201, { uploadUrl: `/media/${JSON.parse(data).id}/upload` }]);
  mockServer.onHead(UPLOAD_PATH_PATTERN).reply(buildOffsetReply);
  mockServer.onPatch(UPLOAD_PATH_PATTERN).reply((request) => uploads.replyToChunk(request));
  return uploads;
}

/** Stores the first chunk of each upload, and answers no other. */
export function stallAfterFirstChunk(uploads) {
  uploads.replyToChunk = (request) =>
    Number(request.headers['Upload-Offset']) === 0
      ? uploads.storeChunk(request)
      : new Promise(() => undefined);
}
