import {
  attempt,
  isConverted,
  lineName,
  ranksOf,
  removeLine,
  saveLine,
  splitLine,
  unallocated,
  type Line,
  type Split,
} from '@tallyslip/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Row } from '@/components/layout';
import { useClose } from '@/components/leaving';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { SelectAll } from '@/components/SelectAll';
import { Sheet } from '@/components/Sheet';
import { NumberField, TextField } from '@/components/TextField';
import { useEntryForm, type EntryForm } from '@/components/use-entry-form';
import { useServices } from '@/state/hooks';
import { LineClipping } from '../preview/LineClipping';
import type { Scoped } from '../receipt-scope';
import { lineEntry, lineRules, lineValues, type LineValues } from './line-form';
import { AmountChecklist, PeopleChecklist, WeightStepper } from './ShareRows';
import { SharesSheet } from './SharesSheet';
import { forPeople, remainderText, typedMagnitude, type TypedShares } from './typed-shares';

const MODE_NAMES = { equal: 'Equal', customWeight: 'Weights', customAmount: 'Amounts' };
const KEEP_KEYBOARD = { submitBehavior: 'submit', blurOnSubmit: false } as const;

function LinePeople({
  scope,
  form,
  split,
}: Scoped & { form: EntryForm<LineValues>; split: Split | undefined }) {
  const { splitMode, amounts: typed, weights } = form.values;
  const onChange = (amounts: TypedShares) => form.set({ amounts });
  const everyone = scope.ledger.people.map(({ id }) => id);
  const stepper = ({ id, name }: { id: string; name: string }) => (
    <WeightStepper
      name={name}
      value={weights[id] ?? '1'}
      onChange={(weight) => form.set({ weights: { ...weights, [id]: weight } })}
    />
  );
  return (
    <Section
      label="Who had it"
      accessory={
        <SelectAll
          label="Everyone"
          all={everyone}
          chosen={Object.keys(typed)}
          onChange={(ids) => onChange(forPeople(typed, ids))}
        />
      }
    >
      <Segmented
        label="Split"
        options={MODE_NAMES}
        value={splitMode}
        onChange={(splitMode) => form.set({ splitMode })}
      />
      {splitMode === 'customAmount' ? (
        <AmountChecklist wholeMinor={split?.amountMinor} {...{ scope, typed, onChange }} />
      ) : (
        <PeopleChecklist
          {...{ scope, split, typed, onChange }}
          control={splitMode === 'customWeight' ? stepper : undefined}
        />
      )}
    </Section>
  );
}

function LineForm({ scope, line }: Scoped & { line: Line | undefined }) {
  const { ledger, receipt, currency, format, change } = scope;
  const { newId } = useServices();
  const close = useClose();
  const form = useEntryForm(
    {
      ...lineValues(line, scope),
      isRefund: (line?.amountMinor ?? receipt.printedTotalMinor ?? 0) < 0,
    },
    lineRules(scope),
  );
  const [lastAdded, setLastAdded] = useState<string>();
  const [descriptionInput, amountInput] = [useRef<TextInput>(null), useRef<TextInput>(null)];
  const amountsLocked = isConverted(receipt);

  const split = attempt(() =>
    splitLine({ ...lineEntry('', form.values, scope), sortOrder: 0 }, ranksOf(ledger.people)),
  ).value;
  const left = split?.method === 'custom' ? unallocated(split) : 0;
  const disabledReason = form.errors.amounts ?? remainderText(left, format);

  const save = (then: 'close' | 'next') =>
    disabledReason ??
    form.submit(async (values) => {
      const entry = lineEntry(line?.id ?? newId(), values, scope);
      if (then === 'close') return void ((await change(saveLine(entry))) && close());
      // Cleared before saving, so that the next line's first letters are not lost.
      form.reset();
      descriptionInput.current?.focus();
      if (await change(saveLine(entry)))
        setLastAdded(`Added ${lineName(entry)}, ${format(entry.amountMinor)}.`);
      else form.set(values);
    });
  // A pasted minus is dropped, or the switch could not turn a refund back into a charge.
  const setRefund = (isRefund: boolean) =>
    form.set({ isRefund, ...(split && { amount: typedMagnitude(split.amountMinor, scope) }) });
  const isFinished = !!lastAdded && !form.isDirty;

  return (
    <Sheet
      title={line ? 'Edit line' : 'Add line'}
      hasUnsavedInput={form.isDirty}
      actions={
        line &&
        !amountsLocked && (
          <IconButton
            icon="trash-2"
            color="danger"
            label="Delete line"
            onPress={async () => (await change(removeLine(line.id))) && close()}
          />
        )
      }
      footer={
        <>
          {!line && !disabledReason && (
            <Button fill variant="secondary" label="Add another" onPress={() => save('next')} />
          )}
          <Button
            fill
            label={isFinished ? 'Done' : 'Save'}
            disabledReason={disabledReason}
            onPress={isFinished ? close : () => save('close')}
          />
        </>
      }
    >
      {!!lastAdded && <Notice tone="good" message={lastAdded} />}
      {receipt.sourcePath && line?.corners && (
        <LineClipping sourcePath={receipt.sourcePath} line={line} corners={line.corners} />
      )}
      <TextField
        ref={descriptionInput}
        label="Description"
        autoFocus={!line}
        returnKeyType="next"
        {...KEEP_KEYBOARD}
        onSubmitEditing={() => amountInput.current?.focus()}
        {...form.field('description')}
      />
      <View>
        <Row style={{ alignItems: 'flex-start' }}>
          <View style={{ flex: 5 }}>
            <NumberField
              ref={amountInput}
              label="Amount"
              placeholder={format(0)}
              suffix={currency.currencyCode}
              readOnly={amountsLocked}
              returnKeyType={line ? 'done' : 'next'}
              {...KEEP_KEYBOARD}
              onSubmitEditing={() => save(line ? 'close' : 'next')}
              {...form.field('amount')}
            />
          </View>
          <View style={{ flex: 2 }}>
            <NumberField label="Quantity" {...form.field('quantity')} />
          </View>
        </Row>
        {!amountsLocked && (
          <SwitchRow
            label="Refund line"
            detail="Subtracts from the total"
            value={form.values.isRefund || (split?.amountMinor ?? 0) < 0}
            onChange={setRefund}
          />
        )}
      </View>
      {ledger.people.length > 0 && <LinePeople {...{ scope, form, split }} />}
    </Sheet>
  );
}

export function LineSheet({ scope }: Scoped) {
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const [line] = useState(scope.receipt.lines.find(({ id }) => id === lineId));
  const split = scope.readOnly && scope.breakdown.lines.find(({ id }) => id === lineId);
  return split ? (
    <SharesSheet scope={scope} split={split} />
  ) : (
    <LineForm scope={scope} line={line} />
  );
}
