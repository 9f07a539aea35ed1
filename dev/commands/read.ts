import { Console } from 'node:console';
import { parseArgs } from 'node:util';
import { currencyOf, dayOf, ensure } from '@tallyslip/core';
import { readSource } from '@tallyslip/core/reading';
import { loadRecognizer } from '../host/recognition';
import { givenPath, LOCALE_OPTION, localeOf } from './options';

const USAGE = 'Usage: npm run -s read -- --currency USD [--locale en-US] FILE...';

// The HEIC decoder logs its faults, and standard output is for readings alone.
globalThis.console = new Console(process.stderr);

function report(message: string) {
  console.error(message);
  process.exitCode = 1;
}

async function main() {
  const { values, positionals: files } = parseArgs({
    options: { currency: { type: 'string' }, ...LOCALE_OPTION },
    allowPositionals: true,
  });
  ensure(values.currency && files.length > 0, USAGE);
  const context = {
    currency: currencyOf(values.currency.toUpperCase()),
    locale: localeOf(values.locale),
    today: dayOf(new Date()),
  };
  const recognizer = await loadRecognizer();

  for (const file of files) {
    try {
      const start = performance.now();
      const { text, ...reading } = await readSource(recognizer, givenPath(file), context);
      const ms = Math.round(performance.now() - start);
      process.stdout.write(`${JSON.stringify({ file, ms, ...reading })}\n`);
    } catch (error) {
      report(`${file}: ${(error as Error).message}`);
    }
  }
}

await main().catch((error: Error) => report(error.message));
