import { z } from 'zod';
import { MAX_MEDIA_BYTES, PNG_MIME_TYPE, XLSX_MIME_TYPE } from '../../domain/media.js';
import { ApiError } from '../core/errors.js';
import { findMediaFile, saveMediaFile } from './mediaFiles.js';

const FORMATS = {
  [PNG_MIME_TYPE]: { extension: 'png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
  [XLSX_MIME_TYPE]: { extension: 'xlsx', signature: Buffer.from('504b0304', 'hex') },
};
const MIME_TYPES = Object.keys(FORMATS);
const fileSchema = { content: Object.fromEntries(MIME_TYPES.map((mimeType) => [mimeType, { schema: z.unknown() }])) };

function parseFile(mimeType, content) {
  const { signature } = FORMATS[mimeType];
  if (!content.subarray(0, signature.length).equals(signature)) {
    throw new ApiError(415, 'UNSUPPORTED_MEDIA_TYPE', `the body is not a file of type ${mimeType}`);
  }
  return { mimeType, content };
}

export default async function registerMediaRoutes(app) {
  app.removeAllContentTypeParsers();
  for (const mimeType of MIME_TYPES) {
    app.addContentTypeParser(mimeType, { parseAs: 'buffer' }, async (_request, body) => parseFile(mimeType, body));
  }

  app.post(
    '/media',
    {
      bodyLimit: MAX_MEDIA_BYTES,
      config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
      schema: {
        summary: 'Store a member card image or a spreadsheet',
        description: `The body is the file, and Content-Type is ${MIME_TYPES.join(' or ')}.`,
        response: {
          201: z.object({
            url: z.string().describe('Relative to the API. It needs the owner’s token.'),
            expiresAt: z.iso.datetime(),
          }),
        },
      },
    },
    async (request, reply) => {
      if (!request.body) throw new ApiError(400, 'INVALID_REQUEST', 'the body must be a file');
      const { id, expiresAt } = await saveMediaFile(app.db, request.userId, request.body);
      return reply.code(201).send({ url: `/media/${id}`, expiresAt });
    },
  );

  app.get(
    '/media/:id',
    {
      schema: { summary: 'Download a stored file', params: z.object({ id: z.uuid() }), response: { 200: fileSchema } },
    },
    async (request, reply) => {
      const file = await findMediaFile(app.db, request.userId, request.params.id);
      if (!file) throw new ApiError(404, 'NOT_FOUND', 'no file has this id');
      return reply
        .headers({
          'content-type': file.mimeType,
          'content-disposition': `attachment; filename="piaoji.${FORMATS[file.mimeType].extension}"`,
          'cache-control': 'private, no-store',
          'x-content-type-options': 'nosniff',
        })
        .send(file.content);
    },
  );
}
