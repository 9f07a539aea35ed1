import { isConverted, isReturnSlip, reverseReceipt } from '@tallyslip/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useClose } from '@/components/leaving';
import { ListRow } from '@/components/rows';
import { Sheet } from '@/components/Sheet';
import { receiptHref, settlementHref } from '@/routes';
import { useAction } from '@/state/hooks';
import type { Scoped } from '../receipt-scope';
import { useDeleteReceipt } from '../use-delete-receipt';
import { useReadAgain } from '../use-read-again';

export function OptionsSheet({ scope }: Scoped) {
  const { address, ledger, receipt, change } = scope;
  const close = useClose();
  const { run } = useAction();
  const askToDelete = useDeleteReceipt(scope);
  const readAgain = useReadAgain(scope);
  const isReturn = isReturnSlip(receipt);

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
        {receipt.lines.length > 0 && !isConverted(receipt) && (
          <ListRow
            leading={<Icon name="corner-up-left" color="accent" />}
            label={isReturn ? 'Make it a purchase' : 'Make it a return slip'}
            detail="Reverses the sign of every amount"
            onPress={() =>
              run('Could not reverse it', async () => (await change(reverseReceipt)) && close())
            }
          />
        )}
        {readAgain && (
          <ListRow
            leading={<Icon name="refresh-cw" color="accent" />}
            label="Read the text again"
            onPress={() => {
              readAgain();
              close();
            }}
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
