import { useMemo, useState } from 'react';
import { create } from 'zustand';
import type { ReceiptScope } from './receipt-scope';

export const EVERYONE = 'everyone';

/** By receipt, the people whom "Everyone" leaves out, such as a birthday guest. */
export const useLeftOut = create<Record<string, readonly string[] | undefined>>(() => ({}));

export interface Brush {
  /** A person's id, or `EVERYONE`. */
  choice: string | null;
  choose(choice: string | null): void;
  everyone: readonly string[];
  /** Whom a tap on a line assigns. Null while a tap only selects. */
  personIds: readonly string[] | null;
}

export function useBrush({ ledger: { people }, receipt }: ReceiptScope): Brush {
  const [choice, choose] = useState<string | null>(null);
  const leftOut = useLeftOut((byReceipt) => byReceipt[receipt.id]);
  return useMemo(() => {
    const everyone = people.map(({ id }) => id).filter((id) => !leftOut?.includes(id));
    const personIds = choice === EVERYONE ? everyone : choice === null ? null : [choice];
    return { choice, choose, everyone, personIds };
  }, [people, leftOut, choice]);
}
