import { isBlank } from '@tallyslip/core';
import { useSession } from '@/state/hooks';
import { startReading } from '@/state/reading-actions';
import type { ReceiptScope } from './receipt-scope';

/** Undefined unless there is a source to read, and nothing entered that a reading would replace. */
export function useReadAgain({ address, receipt }: ReceiptScope) {
  const session = useSession();
  if (!receipt.sourcePath || !isBlank(receipt)) return undefined;
  return () => startReading(session, address);
}
