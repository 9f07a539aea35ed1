import type { Ledger, Person, Settlement } from '@tallyslip/core';

export interface SettlementSummary extends Settlement {
  receiptCount: number;
  people: Person[];
}

/** The source of truth. Each call is all or nothing. */
export interface Repository {
  /** The most recently edited first. */
  listSettlements(limit?: number): Promise<SettlementSummary[]>;
  loadLedger(settlementId: string): Promise<Ledger | null>;
  /** Refuses, rather than overwrites, if an id is taken. */
  addLedgers(ledgers: readonly Ledger[]): Promise<void>;
  /** Writes only what differs. `before` must be what is stored. */
  updateLedger(before: Ledger, after: Ledger): Promise<void>;
  deleteSettlement(settlementId: string): Promise<void>;
  deleteAll(): Promise<void>;
  /** Those of the ids that any stored settlement, person, receipt or part of one has. */
  takenIds(ids: readonly string[]): Promise<Set<string>>;
  sourcePaths(): Promise<Set<string>>;
}
