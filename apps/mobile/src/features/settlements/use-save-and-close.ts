import type { Edit } from '@tallyslip/core';
import { useClose } from '@/components/leaving';
import { useAction, useLedger, useSession } from '@/state/hooks';
import { changeLedger } from '@/state/ledger-actions';

/** Saves an edit of the open settlement, and closes the sheet only if that worked. */
export function useSaveAndClose() {
  const session = useSession();
  const { id } = useLedger().settlement;
  const close = useClose();
  const { run } = useAction();
  return (failureTitle: string, edit: Edit) =>
    run(failureTitle, () => changeLedger(session, id, edit).then(close));
}
