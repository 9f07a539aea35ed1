// Rewrites the open-source notices from what the release bundles really hold.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { collectNotices } from '../notices/collect';
import { APP, releaseBundles } from '../phone-build';

const filepath = join(APP, 'src/features/notices/notices.json');

const collected = await collectNotices(Object.values(await releaseBundles()));
const options = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(JSON.stringify(collected), options));
console.log(`Wrote ${collected.notices.length} notices to ${filepath}`);
