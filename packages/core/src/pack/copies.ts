import { dequal } from 'dequal';
import { LIMITS } from '../model/limits';
import type { Ledger } from '../model/types';
import { idsOf, withIds } from './ids';

const RESTORED = ' (restored)';

export const restoredTitle = (title: string): string =>
  [...title]
    .slice(0, LIMITS.titleLength - RESTORED.length)
    .join('')
    .trimEnd() + RESTORED;

function contentOf(ledger: Ledger) {
  const places = new Map(idsOf(ledger).map((id, place) => [id, String(place)]));
  const { settlement, receipts, ...rest } = withIds(ledger, places);
  const { title, updatedAt, ...details } = settlement;
  return [details, rest, receipts.map(({ sourcePath, ocrText, ...receipt }) => receipt)];
}

/**
 * Whether two ledgers say the same. It leaves aside what a restored copy changes (ids and title),
 * what a sent pack lacks (files and recognized text), and the time of the last edit.
 */
export const sameContent = (a: Ledger, b: Ledger): boolean => dequal(contentOf(a), contentOf(b));
