import { CALC_VERSION, settle } from '../calc/settle';
import { ensure } from '../errors';
import type { Ledger } from '../model/types';
import { checkLedger } from '../rules/check-ledger';
import { PACK_FORMAT, readDocument } from './document';
import { idsOf } from './ids';
import { packSchema, packSchemaWithoutSnapshot } from './schema';

function checked(ledger: Ledger): Ledger {
  const seen = new Set<string>();
  for (const id of idsOf(ledger)) {
    ensure(!seen.has(id), `The id “${id}” is used twice.`);
    seen.add(id);
  }
  checkLedger(ledger);
  return ledger;
}

/** The ledger in a JSON pack, as the repository would give it back. Refuses one that breaks a rule. */
export function readPack(text: string): Ledger {
  const ledger: Ledger = readDocument(text, PACK_FORMAT, packSchema);
  if (!ledger.snapshot) return checked(ledger);
  const { calcVersion } = ledger.snapshot;
  ensure(
    calcVersion <= CALC_VERSION,
    `This pack uses calculation version ${calcVersion}, from a newer Tallyslip. Update the app to open it.`,
  );
  // The check holds the stored figures equal to the fresh ones, which are in the people's order.
  return { ...checked(ledger), snapshot: { ...settle(ledger), calcVersion } };
}

/** A pack as if it had never been finalized, whatever its snapshot says. */
export function readPackAsDraft(text: string): Ledger {
  const ledger = readDocument(text, PACK_FORMAT, packSchemaWithoutSnapshot);
  const { finalizedAt, ...settlement } = ledger.settlement;
  return checked({ ...ledger, settlement: { ...settlement, status: 'draft' } });
}
