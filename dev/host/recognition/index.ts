import { ensure } from '@tallyslip/core';
import type { Recognizer } from '@tallyslip/core/reading';
import { createRecognizer } from '@tallyslip/ocr';
import { loadEngine } from './engine';

export { countPages, renderPage } from './pages';

/** Loads the weights, so keep what it gives. `THREADS` sets the inference threads. */
export async function loadRecognizer(): Promise<Recognizer> {
  const threads = Number(process.env.THREADS ?? 2);
  ensure(Number.isInteger(threads) && threads > 0, 'THREADS must be a whole number from 1.');
  return createRecognizer(await loadEngine(threads));
}
