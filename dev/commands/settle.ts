import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ensure, settle } from '@tallyslip/core';
import { readPackAsDraft } from '@tallyslip/core/pack';
import { givenPath, LOCALE_OPTION } from './options';

/** Reports a failure and goes on, so that one bad pack does not hide the others. */
function reporting(place: string, work: () => void) {
  try {
    work();
  } catch (error) {
    console.error(`${place}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

const printFigures = (pack: string) => console.log(JSON.stringify(settle(readPackAsDraft(pack))));

function settleFile(file: string) {
  const bytes = readFileSync(givenPath(file));
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  // In one JSON value, "}" is never followed by "{" without a comma.
  const isPackPerLine = /\}[ \t\r]*\n\s*\{/.test(text);
  if (!isPackPerLine) return printFigures(text);
  text.split('\n').forEach((line, index) => {
    if (line.trim()) reporting(`${file}, line ${index + 1}`, () => printFigures(line));
  });
}

reporting('settle', () => {
  // The locale is taken as the other commands take it, though minor units read alike in all.
  const { positionals: files } = parseArgs({ options: LOCALE_OPTION, allowPositionals: true });
  ensure(files.length > 0, 'Usage: npm run -s settle -- FILE...');
  for (const file of files) reporting(file, () => settleFile(file));
});
