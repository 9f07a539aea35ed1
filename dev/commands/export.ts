import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ensure } from '@tallyslip/core';
import { readPack } from '@tallyslip/core/pack';
import { sharePack } from '@/features/export/share-pack';
import { exportServices } from './export-services';
import { givenPath, LOCALE_OPTION, localeOf } from './options';

const scratch = await mkdtemp(join(tmpdir(), 'tallyslip-export-'));
try {
  const { values, positionals } = parseArgs({ options: LOCALE_OPTION, allowPositionals: true });
  const [file, folder, extra] = positionals.map(givenPath);
  ensure(file && folder && !extra, 'Usage: npm run -s export -- [--locale TAG] FILE DIR');
  const ledger = readPack(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  await sharePack(exportServices(scratch, folder, localeOf(values.locale)), ledger);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await rm(scratch, { recursive: true });
}
