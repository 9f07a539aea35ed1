import type { Adjustment, Ledger, Line, Ordered, Receipt } from '../model/types';

/** Every id that a ledger gives to something. */
export const idsOf = ({ settlement, people, receipts }: Ledger): string[] =>
  [
    settlement,
    ...people,
    ...receipts.flatMap((one) => [one, ...one.payments, ...one.lines, ...one.adjustments]),
  ].map(({ id }) => id);

/** A tie in sortOrder goes by id, so under other ids it could move a leftover unit. */
function withoutTies<T extends Ordered>(sorted: readonly T[]): T[] {
  let last = -Infinity;
  return sorted.map((item) => {
    last = Math.max(item.sortOrder, last + 1);
    return last === item.sortOrder ? item : { ...item, sortOrder: last };
  });
}

/** The same ledger, with the same figures, under other ids. An id that is not in the map stays. */
export function withIds(ledger: Ledger, newIds: ReadonlyMap<string, string>): Ledger {
  const to = (id: string) => newIds.get(id) ?? id;
  const own = <T extends { id: string }>(item: T): T => ({ ...item, id: to(item.id) });
  const ofPerson = <T extends { personId: string }>(item: T): T => ({
    ...item,
    personId: to(item.personId),
  });

  const line = (one: Line): Line => ({
    ...own(one),
    shares: one.shares.map(ofPerson),
    ...(one.followsLineId && { followsLineId: to(one.followsLineId) }),
  });
  const adjustment = ({ customShares, onlyLines, ...one }: Adjustment): Adjustment => ({
    ...own(one),
    ...(customShares && { customShares: customShares.map(ofPerson) }),
    ...(onlyLines && { onlyLines: { ...onlyLines, lineIds: onlyLines.lineIds.map(to) } }),
  });
  const receipt = (one: Receipt): Receipt => ({
    ...own(one),
    payments: one.payments.map(own).map(ofPerson),
    lines: withoutTies(one.lines).map(line),
    adjustments: one.adjustments.map(adjustment),
  });

  const { settlement, people, receipts, snapshot } = ledger;
  return {
    settlement: own(settlement),
    people: withoutTies(people).map(own),
    receipts: withoutTies(receipts).map(receipt),
    ...(snapshot && {
      snapshot: {
        ...snapshot,
        balances: snapshot.balances.map(ofPerson),
        transfers: snapshot.transfers.map((one) => ({
          ...one,
          fromId: to(one.fromId),
          toId: to(one.toId),
        })),
      },
    }),
  };
}
