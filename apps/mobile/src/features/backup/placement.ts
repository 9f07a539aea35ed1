import type { Ledger, Settlement } from '@tallyslip/core';
import { idsOf, restoredTitle, sameContent, withIds } from '@tallyslip/core/pack';
import type { Services } from '@/platform/services';
import type { Session } from '@/state/session';
import { storedSource } from '@/storage/source-files';
import type { Pace } from './pace';

export interface Placement {
  outcome: 'added' | 'copied' | 'skipped';
  /** Under the ids and title that it gets here. Its `sourcePath`s are still those in the backup. */
  ledger: Ledger;
}

/** Skipping a settlement must not cost a photo that only the backup still has. */
async function hasItsSources(services: Services, stored: Ledger, incoming: Ledger, pace: Pace) {
  for (const [index, receipt] of stored.receipts.entries()) {
    if (!incoming.receipts[index]?.sourcePath) continue;
    if (typeof (await storedSource(services, receipt)) === 'string') return false;
    await pace.advance(0);
  }
  return true;
}

/** Whether the phone has it already: as itself, or as the copy that an earlier restore made. */
async function isHere(session: Session, incoming: Ledger, onPhone: Settlement[], pace: Pace) {
  const { createdAt, title } = incoming.settlement;
  const titles = [title, restoredTitle(title)];
  for (const candidate of onPhone) {
    if (candidate.createdAt !== createdAt || !titles.includes(candidate.title)) continue;
    const stored = await session.repository.loadLedger(candidate.id);
    if (!stored || !sameContent(stored, incoming)) continue;
    if (await hasItsSources(session.services, stored, incoming, pace)) return true;
  }
  return false;
}

/** Decides how each incoming settlement joins those on the phone, so that none is overwritten. */
export async function place(session: Session, ledgers: readonly Ledger[], pace: Pace) {
  const { repository, services } = session;
  const onPhone = await repository.listSettlements();
  const claimed = new Set<string>();
  const renew = (ledger: Ledger, ids: string[]) =>
    ids.length === 0 ? ledger : withIds(ledger, new Map(ids.map((id) => [id, services.newId()])));

  async function placeOne(ledger: Ledger): Promise<Placement> {
    const ids = idsOf(ledger);
    const stored = await repository.takenIds(ids);
    const taken = ids.filter((id) => stored.has(id) || claimed.has(id));
    if (!taken.includes(ledger.settlement.id)) {
      ids.forEach((id) => claimed.add(id));
      return { outcome: 'added', ledger: renew(ledger, taken) };
    }
    if (await isHere(session, ledger, onPhone, pace)) return { outcome: 'skipped', ledger };
    const copy = renew(ledger, ids);
    const settlement = { ...copy.settlement, title: restoredTitle(copy.settlement.title) };
    return { outcome: 'copied', ledger: { ...copy, settlement } };
  }

  const placements: Placement[] = [];
  for (const ledger of ledgers) {
    placements.push(await placeOne(ledger));
    await pace.advance(0);
  }
  return placements;
}
