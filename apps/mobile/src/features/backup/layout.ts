import { ensure } from '@tallyslip/core';

export const MANIFEST_PATH = 'tallyslip-backup.json';

export const packPath = (settlementId: string) => `settlements/${settlementId}.json`;

const PACK_BYTES = 50_000_000;
/** A restore holds every pack in memory, to add them in one transaction. Sources are streamed. */
const ALL_PACKS_BYTES = 200_000_000;

export const megabytes = (bytes: number) => `${Math.ceil(bytes / 1e6)} MB`;

export const checkPackSize = (bytes: number) =>
  ensure(
    bytes <= PACK_BYTES,
    `This file is too large: it has ${megabytes(bytes)}, and a pack can have ${megabytes(PACK_BYTES)}.`,
  );

export const checkAllPacksSize = (bytes: number) =>
  ensure(
    bytes <= ALL_PACKS_BYTES,
    `These settlements are too large for one backup, which holds ${megabytes(ALL_PACKS_BYTES)} besides photos and PDFs.`,
  );
