// Peak memory of a backup and a restore on real files. Each runs in a process of its own.
import { execFileSync } from 'node:child_process';
import { randomFillSync } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp } from '@/features/backup/back-up';
import { restore } from '@/features/backup/restore';
import { diskFiles } from '../../dev/commands/disk-files';
import { ledger, line, receipt } from '../support/ledgers';
import { testSession } from '../support/services';
import { sha256Of, sourceBytes, sourceOf } from '../support/sources';

const PHOTO_BYTES = 3_000_000;

async function readOnlyTheRange(path: string, range?: { offset: number; length: number }) {
  if (!range) return fs.readFile(path);
  const [file, bytes] = [await fs.open(path), new Uint8Array(range.length)];
  const { bytesRead } = await file.read(bytes, 0, range.length, range.offset);
  await file.close();
  return bytes.subarray(0, bytesRead);
}

async function measure(action: string, folder: string, photos: number) {
  const files = { ...diskFiles(join(folder, action)), read: readOnlyTheRange };
  const zip = join(folder, 'backup.zip');
  await fs.mkdir(join(folder, action));
  const phone = await testSession([], { files });
  phone.services.sharer.shareFiles = ([file]) => fs.rename(file!.uri, zip).then(() => 'sent');
  if (action === 'backup') {
    const photo = randomFillSync(new Uint8Array(PHOTO_BYTES));
    photo.set(sourceBytes(''));
    const receipts = Array.from({ length: photos }, (_, at) => {
      const lines = Array.from({ length: 20 }, () => line(999, ['ana', 'ben']));
      return receipt({ id: `r${at}`, ...sourceOf(`r${at}`), sourceSha256: sha256Of(photo), lines });
    });
    for (const { sourcePath } of receipts) await files.write(files.documentUri(sourcePath!), photo);
    await phone.repository.addLedgers([ledger(receipts)]);
  }
  const [startMb, start] = [process.memoryUsage.rss() / 1e6, performance.now()];
  await (action === 'backup' ? backUp(phone) : restore(phone, zip));
  const seconds = ((performance.now() - start) / 1000).toFixed(1);
  const peakMb = (process.resourceUsage().maxRSS * 1024) / 1e6;
  console.log(
    `${action}, ${photos} photos: ${seconds} s, ${startMb | 0} MB at the start, ${peakMb | 0} MB at the peak`,
  );
}

async function measureAll() {
  for (const photos of ['30', '300']) {
    const folder = await fs.mkdtemp(join(tmpdir(), 'tallyslip-backup-'));
    for (const action of ['backup', 'restore']) {
      const command = [...process.execArgv, process.argv[1]!, action, folder, photos];
      execFileSync(process.execPath, command, { stdio: 'inherit' });
    }
    await fs.rm(folder, { recursive: true });
  }
}

const [action, folder = '', photos] = process.argv.slice(2);
void (action ? measure(action, folder, Number(photos)) : measureAll());
