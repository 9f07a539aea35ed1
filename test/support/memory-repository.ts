import type { Ledger } from '@tallyslip/core';
import { idsOf } from '@tallyslip/core/pack';
import type { Repository } from '@/storage/repository';

const copyOf = (ledger: Ledger): Ledger => JSON.parse(JSON.stringify(ledger));
const ascending = (a: string, b: string) => Number(a > b) - Number(a < b);

export function memoryRepository(): Repository {
  let stored: Ledger[] = [];
  const without = (settlementId: string) =>
    stored.filter(({ settlement }) => settlement.id !== settlementId);
  const store = (ledgers: Ledger[]) => {
    const ids = ledgers.flatMap(idsOf);
    if (new Set(ids).size < ids.length) throw new Error('An id is taken.');
    stored = ledgers;
  };

  return {
    listSettlements: async (limit) =>
      stored
        .map(({ settlement, people, receipts }) => ({
          ...settlement,
          people: [...people],
          receiptCount: receipts.filter(({ repayment }) => !repayment).length,
        }))
        .sort((a, b) => ascending(b.updatedAt, a.updatedAt) || ascending(a.id, b.id))
        .slice(0, limit),
    async loadLedger(settlementId) {
      const ledger = stored.find(({ settlement }) => settlement.id === settlementId);
      return ledger ? copyOf(ledger) : null;
    },
    addLedgers: async (ledgers) => store([...stored, ...ledgers.map(copyOf)]),
    updateLedger: async (before, after) => store([...without(before.settlement.id), copyOf(after)]),
    deleteSettlement: async (settlementId) => store(without(settlementId)),
    deleteAll: async () => store([]),
    async takenIds(ids) {
      const taken = new Set(stored.flatMap(idsOf));
      return new Set(ids.filter((id) => taken.has(id)));
    },
    sourcePaths: async () =>
      new Set(stored.flatMap(({ receipts }) => receipts.flatMap((one) => one.sourcePath ?? []))),
  };
}
