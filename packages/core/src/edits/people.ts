import { ensure } from '../errors';
import { nameOf, numberedName } from '../model/labels';
import { nextSortOrder } from '../model/order';
import { listOf, validName } from '../model/text';
import type { Ledger, Person, Receipt } from '../model/types';
import type { Edit } from './apply';

// With no lines, an adjustment falls on everyone, so changing the group changes that money.
const fallsOnEveryone = ({ lines, adjustments }: Receipt) =>
  lines.length === 0 && adjustments.some(({ allocation }) => allocation !== 'custom');

const withGroup = (ledger: Ledger, people: Person[]): Ledger => ({
  ...ledger,
  people,
  receipts: ledger.receipts.map((receipt) =>
    fallsOnEveryone(receipt) ? { ...receipt, reviewState: 'unreviewed' } : receipt,
  ),
});

export const addPerson =
  (name: string): Edit =>
  (ledger, { newId }) => {
    const { people } = ledger;
    const person = { id: newId(), name: validName(name, people), sortOrder: nextSortOrder(people) };
    return withGroup(ledger, [...people, person]);
  };

export const renamePerson =
  (personId: string, text: string): Edit =>
  (ledger) => {
    const others = ledger.people.filter(({ id }) => id !== personId);
    const name = validName(text, others);
    const people = ledger.people.map((one) => (one.id === personId ? { ...one, name } : one));
    return { ...ledger, people };
  };

const mentions = ({ payments, lines, adjustments }: Receipt, personId: string) =>
  [
    ...payments,
    ...lines.flatMap(({ shares }) => shares),
    ...adjustments.flatMap(({ customShares }) => customShares ?? []),
  ].some((entry) => entry.personId === personId);

const RECEIPTS_NAMED = 10;

/** Why a person cannot be removed, or null if they can. */
function removalRefusal({ people, receipts }: Ledger, personId: string): string | null {
  const holding = receipts.flatMap((receipt, index) =>
    mentions(receipt, personId) ? [numberedName(receipt, index)] : [],
  );
  if (holding.length === 0) return null;
  const more = holding.splice(RECEIPTS_NAMED).length;
  const list = listOf(more > 0 ? [...holding, `${more} more`] : holding);
  return `${nameOf(people, personId)} cannot be removed while they have a share or a payment on ${list}.`;
}

export const removePerson =
  (personId: string): Edit =>
  (ledger) => {
    const refusal = removalRefusal(ledger, personId);
    ensure(refusal === null, refusal ?? '');
    return withGroup(
      ledger,
      ledger.people.filter(({ id }) => id !== personId),
    );
  };
