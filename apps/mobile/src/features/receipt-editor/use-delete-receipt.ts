import { receiptName } from '@tallyslip/core';
import { useAction, useSession } from '@/state/hooks';
import { deleteReceipt } from '@/state/ledger-actions';
import type { ReceiptScope } from './receipt-scope';

export function useDeleteReceipt({ address, receipt }: ReceiptScope) {
  const session = useSession();
  const { run } = useAction();
  return () =>
    run('Could not delete the receipt', async () => {
      const confirmed = await session.services.dialogs.confirm({
        title: `Delete “${receiptName(receipt)}”?`,
        message: `This deletes the receipt${receipt.sourcePath ? ' and Tallyslip’s copy of its source' : ''}. It cannot be undone.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (confirmed) await deleteReceipt(session, address);
    });
}
