import { UserError } from '@tallyslip/core';
import type { Recognizer } from '@tallyslip/core/reading';
import type { PageRenderer, PrintJob } from '@/platform/services';
import type { Failure, RecognitionEvent } from '../host/protocol';
import { ensureSpace, keepInCache, readBlob } from './files';

const errorOf = ({ message, isRefusal }: Failure) => new (isRefusal ? UserError : Error)(message);

async function askHost(job: string, body: BodyInit): Promise<Response> {
  const response = await fetch(`/host/${job}`, { method: 'POST', body });
  if (!response.ok) throw errorOf(await response.json());
  return response;
}

async function askAboutSource(job: string, uri: string, options = {}) {
  const form = new FormData();
  // From memory, since the app may delete the file while it is being sent.
  form.set('source', new Blob([await (await readBlob(uri)).arrayBuffer()]));
  form.set('options', JSON.stringify(options));
  return askHost(job, form);
}

async function keepAnswer(response: Response) {
  ensureSpace();
  return keepInCache(await response.blob());
}

/** Leaving the loop early closes the connection, which stops the host's work. */
async function* eventsOf({ body }: Response): AsyncGenerator<RecognitionEvent> {
  let unfinished = '';
  for await (const text of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines.map((line) => JSON.parse(line));
  }
}

export const recognizer: Recognizer = {
  async recognize(uri, { regions, onProgress, signal } = {}) {
    for await (const event of eventsOf(await askAboutSource('recognize', uri, { regions }))) {
      if (signal?.aborted) break;
      if ('result' in event) return event.result;
      if ('failure' in event) throw errorOf(event.failure);
      onProgress?.(event.progress);
    }
    throw new Error('Reading was stopped.');
  },
};

export const pages: PageRenderer = {
  countPages: async (uri) => (await askAboutSource('count-pages', uri)).json(),
  async render(uri, request) {
    const response = await askAboutSource('render', uri, request);
    const size = JSON.parse(String(response.headers.get('Image-Size')));
    return { ...size, uri: await keepAnswer(response) };
  },
};

export const print = (job: PrintJob) => askHost('print', JSON.stringify(job)).then(keepAnswer);
