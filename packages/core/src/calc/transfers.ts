import type { Balance, Transfer } from '../model/types';

/** Matches the largest debtor with the largest creditor, again and again. Ties go to the earliest. */
export function planTransfers(balances: readonly Balance[]): Transfer[] {
  const nets = balances.map(({ netMinor }) => netMinor);
  const transfers: Transfer[] = [];
  for (;;) {
    const [debt, credit] = [Math.min(...nets), Math.max(...nets)];
    if (debt >= 0 || credit <= 0) return transfers;
    const [from, to] = [nets.indexOf(debt), nets.indexOf(credit)];
    const amountMinor = Math.min(-debt, credit);
    nets[from] = debt + amountMinor;
    nets[to] = credit - amountMinor;
    transfers.push({ fromId: balances[from]!.personId, toId: balances[to]!.personId, amountMinor });
  }
}
