import { listOf } from '@tallyslip/core';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLedger } from '@/state/hooks';
import { AddPeople } from './AddPeople';

/** Adds people without leaving a receipt. */
export function AddPeopleSheet() {
  const ledger = useLedger();
  const names = ledger.people.map(({ name }) => name);
  return (
    <Sheet title="Add people" footer={<Button fill label="Done" onPress={useClose()} />}>
      <AddPeople ledger={ledger} autoFocus />
      {names.length > 0 && (
        <Text variant="detail" color="muted" aria-live="polite">
          So far: {listOf(names)}.
        </Text>
      )}
    </Sheet>
  );
}
