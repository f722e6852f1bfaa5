import { Semaphore } from 'es-toolkit';
import { imageDimensionsFromData } from 'image-dimensions';
import { z } from 'zod';
import { ApiError } from '../core/errors.js';
import { recognizeLines } from './recognizer.js';

const MAX_BODY_BYTES = 8 * 1024 * 1024;
const MAX_PIXEL_COUNT = 16_000_000;
const IMAGE_TYPES = ['jpeg', 'png'];
// A recognition occupies one core for seconds.
const MAX_RUNNING_COUNT = 2;
const MAX_ACCEPTED_COUNT = 6;
// The app stops waiting after 15 s.
const RECOGNITION_TIMEOUT_MS = 12_000;

/** Checks the header only, because a small file can decode to gigabytes of pixels. */
function validateImage(image) {
  const dimensions = imageDimensionsFromData(image);
  if (!IMAGE_TYPES.includes(dimensions?.type)) {
    throw new ApiError(400, 'OCR_IMAGE_INVALID', 'image must be a JPEG or PNG file');
  }
  const { width, height } = dimensions;
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'OCR_IMAGE_TOO_LARGE',
      `image must have at most ${MAX_PIXEL_COUNT} pixels, got ${width}×${height}`,
    );
  }
}

export default async function registerOcrRoutes(app) {
  const semaphore = new Semaphore(MAX_RUNNING_COUNT);
  let acceptedCount = 0;

  async function enqueueRecognition(image) {
    if (acceptedCount >= MAX_ACCEPTED_COUNT) throw new ApiError(503, 'OCR_BUSY', 'the recognition queue is full');
    acceptedCount += 1;
    await semaphore.acquire();
    try {
      return await recognizeLines(image, RECOGNITION_TIMEOUT_MS);
    } finally {
      semaphore.release();
      acceptedCount -= 1;
    }
  }

  app.post(
    '/ocr',
    {
      bodyLimit: MAX_BODY_BYTES,
      config: { rateLimit: { max: 60, timeWindow: '1 hour' } },
      schema: {
        summary: 'Recognize the text in a photo of an invoice',
        description: 'The image and its text are neither stored nor logged.',
        body: z.object({ image: z.string().describe('A JPEG or PNG file in Base64') }),
        response: { 200: z.object({ lines: z.array(z.string()) }) },
      },
    },
    async (request) => {
      const image = Buffer.from(request.body.image, 'base64');
      validateImage(image);
      return { lines: await enqueueRecognition(image) };
    },
  );
}
