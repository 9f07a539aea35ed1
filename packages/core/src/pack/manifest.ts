import type * as v from 'valibot';
import { readDocument, type Format } from './document';
import { id, list, record, text, time } from './fields';

const BACKUP_FORMAT: Format = { format: 'tallyslip.backup', version: 1 };

const manifestSchema = record({ createdAt: time, settlementIds: list(id), sources: list(text) });

/** A backup's table of contents, by which a restore knows that nothing has gone from the zip. */
type Manifest = v.InferOutput<typeof manifestSchema>;

export const writeManifest = (manifest: Manifest): string =>
  JSON.stringify({ ...BACKUP_FORMAT, ...manifest }, null, 2);

export const readManifest = (json: string): Manifest =>
  readDocument(json, BACKUP_FORMAT, manifestSchema);
