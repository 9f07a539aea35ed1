import { getRequestListener } from '@hono/node-server';
import { UserError } from '@tallyslip/core';
import { Hono, type HonoRequest } from 'hono';
import { streamText } from 'hono/streaming';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { printPdf } from './print';
import type { Failure, RecognitionEvent } from './protocol';
import { countPages, loadRecognizer, renderPage } from './recognition';

const failureOf = (error: Error): Failure => ({
  message: error.message,
  isRefusal: error instanceof UserError,
});

// No page can forge this header. The name is checked too, as any site can point its own at us.
const isFromDevPage = (request: HonoRequest) =>
  request.header('Sec-Fetch-Site') === 'same-origin' &&
  ['localhost', '127.0.0.1'].includes(new URL(request.url).hostname);

/** Gives `work` the uploaded source as a file, which is gone afterwards, and the options with it. */
async function withUpload<Options, Result>(
  request: HonoRequest,
  work: (path: string, options: Options) => Promise<Result>,
): Promise<Result> {
  const { source, options } = await request.parseBody<{ source: File; options: string }>();
  const folder = await mkdtemp(join(tmpdir(), 'tallyslip-'));
  try {
    const path = join(folder, 'source');
    await writeFile(path, new Uint8Array(await source.arrayBuffer()));
    return await work(path, JSON.parse(options));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The jobs that a phone does natively, and a page cannot. */
export const hostRoutes = new Hono()
  .basePath('/host')
  .use(async (c, next) => (isFromDevPage(c.req) ? next() : c.text('For the dev page only.', 403)))
  .post('/count-pages', async (c) => c.json(await withUpload(c.req, (path) => countPages(path))))
  .post('/render', async (c) => {
    const { jpeg, ...size } = await withUpload(c.req, renderPage);
    const headers = { 'Content-Type': 'image/jpeg', 'Image-Size': JSON.stringify(size) };
    return c.body(new Uint8Array(jpeg), { headers });
  })
  .post('/print', async (c) => c.body(await printPdf(await c.req.json())))
  .post('/recognize', async (c) => {
    // The upload must be in before the answer starts.
    await c.req.parseBody();
    return streamText(c, async (stream) => {
      const send = async (event: RecognitionEvent) =>
        void (await stream.writeln(JSON.stringify(event)));
      await withUpload(c.req, async (path, options: object) =>
        (await loadRecognizer()).recognize(path, {
          ...options,
          signal: stream,
          onProgress: (progress) => send({ progress }),
        }),
      ).then(
        (result) => send({ result }),
        (error) => send({ failure: failureOf(error) }),
      );
    });
  })
  .onError((error, c) => c.json(failureOf(error), error instanceof UserError ? 422 : 500));

export const answerRequest = getRequestListener(hostRoutes.fetch, { overrideGlobalObjects: false });
