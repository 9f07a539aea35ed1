import { joinableReceipts, nameOf, removePerson, renamePerson, validName } from '@tallyslip/core';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, TextButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import { useSaveAndClose } from '@/features/settlements/use-save-and-close';
import { settlementHref } from '@/routes';
import { useLedger } from '@/state/hooks';

export function PersonSheet() {
  const ledger = useLedger();
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const saveAndClose = useSaveAndClose();
  const name = nameOf(ledger.people, personId);
  const others = ledger.people.filter(({ id }) => id !== personId);
  const form = useEntryForm({ name }, { name: (values) => validName(values.name, others) });
  const rename = () =>
    form.submit((values) =>
      saveAndClose(`Could not rename ${name}`, renamePerson(personId, values.name)),
    );

  return (
    <Sheet
      title="Edit person"
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          <Button
            fill
            variant="danger"
            label="Remove"
            onPress={() => saveAndClose(`Could not remove ${name}`, removePerson(personId))}
          />
          <Button fill label="Save" onPress={rename} />
        </>
      }
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={rename}
        {...form.field('name')}
      />
      {!form.isDirty && joinableReceipts(ledger, personId).length > 0 && (
        <TextButton
          icon="user-plus"
          label="Add to earlier receipts"
          onPress={() =>
            router.replace(settlementHref(ledger.settlement.id, 'join-sheet', { personId }))
          }
        />
      )}
    </Sheet>
  );
}
