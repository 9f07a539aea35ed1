import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useClose } from '@/components/leaving';
import { ListRow } from '@/components/rows';
import { Sheet } from '@/components/Sheet';
import { receiptHref, settlementHref } from '@/routes';
import { useAction, useSession } from '@/state/hooks';
import { readReceipt } from '@/state/reading-actions';
import type { Scoped } from '../receipt-scope';
import { useDeleteReceipt } from '../use-delete-receipt';

export function OptionsSheet({ scope }: Scoped) {
  const { address, ledger, receipt } = scope;
  const session = useSession();
  const close = useClose();
  const { run } = useAction();
  const askToDelete = useDeleteReceipt(scope);
  const isBlank =
    receipt.lines.length + receipt.adjustments.length === 0 && receipt.printedTotalMinor === null;
  const readAgain = () => {
    void run('Could not save the lines', () => readReceipt(session, address));
    close();
  };

  return (
    <Sheet title="Receipt options">
      <View>
        <ListRow
          leading={<Icon name="globe" color="accent" />}
          label="Paid in another currency"
          detail={`It is in ${(receipt.foreign ?? ledger.settlement).currencyCode} now`}
          onPress={() => router.replace(receiptHref(address, 'currency'))}
        />
        {!receipt.sourcePath && (
          <ListRow
            leading={<Icon name="paperclip" color="accent" />}
            label="Attach a source"
            detail="A photo or PDF, as evidence. Your lines stay."
            onPress={() =>
              router.replace(
                settlementHref(address.settlementId, 'source-sheet', { attachTo: receipt.id }),
              )
            }
          />
        )}
        {!!receipt.sourcePath && isBlank && (
          <ListRow
            leading={<Icon name="refresh-cw" color="accent" />}
            label="Read the text again"
            onPress={readAgain}
          />
        )}
        <ListRow
          leading={<Icon name="trash-2" color="danger" />}
          label="Delete receipt"
          onPress={askToDelete}
        />
      </View>
    </Sheet>
  );
}
