// Decodes, draws and reads for the fake modules. ONNX Runtime cannot run inside Jest's sandbox.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRecognizer } from '@tallyslip/ocr';
import { countPages, renderPage } from '../../../dev/host/recognition';
import { loadEngine } from '../../../dev/host/recognition/engine';

const jobs = loadEngine(1).then((engine) => ({
  ...engine,
  countPages,
  renderPage,
  readText: createRecognizer(engine).recognize,
}));

/** Bytes in the first place stand for a file. */
async function run(job: string, [first, ...rest]: unknown[]) {
  const work = (await jobs)[job];
  if (!(first instanceof Uint8Array)) return work(first, ...rest);
  const path = join(tmpdir(), `tallyslip-${randomUUID()}`);
  await writeFile(path, first);
  return work(path, ...rest).finally(() => rm(path));
}

process.on('message', ({ job, args }) =>
  run(job, args).then(
    (result) => process.send!({ result }),
    (error) => process.send!({ error: error.message }),
  ),
);
