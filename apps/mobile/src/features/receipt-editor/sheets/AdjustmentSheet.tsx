import {
  adjustmentName,
  attempt,
  breakdownOf,
  derive,
  isConverted,
  KIND_NAMES,
  lineName,
  removeAdjustment,
  saveAdjustment,
  unallocated,
  upsert,
  type Adjustment,
  type AdjustmentKind,
} from '@tallyslip/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { Notice } from '@/components/Notice';
import { CheckRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { withChoice } from '@/components/selection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import { useServices } from '@/state/hooks';
import { space } from '@/theme';
import type { Scoped } from '../receipt-scope';
import {
  adjustmentRules,
  adjustmentValues,
  newAdjustmentValues,
  toAdjustment,
} from './adjustment-form';
import { AdjustmentValue } from './AdjustmentValue';
import { AmountChecklist, ShareList } from './ShareRows';
import { SharesSheet } from './SharesSheet';
import { remainderText } from './typed-shares';

const SPREAD_NAMES = {
  proportional: 'Proportional',
  equal: 'Equal',
  custom: 'Custom',
  lines: 'Only these lines',
};

function AdjustmentForm({
  scope,
  existing,
  kind,
}: Scoped & { existing: Adjustment | undefined; kind: AdjustmentKind }) {
  const { ledger, receipt, format, change } = scope;
  const close = useClose();
  const [freshId] = useState(useServices().newId);
  const base = existing ?? { id: freshId };
  const form = useEntryForm(
    existing ? adjustmentValues(existing, scope) : newAdjustmentValues(kind),
    adjustmentRules(scope),
  );
  const { spread, shares, lineIds } = form.values;
  const amountsLocked = isConverted(receipt);

  const preview = attempt(() => {
    const adjustments = upsert(receipt.adjustments, toAdjustment(base, form.values, scope));
    return breakdownOf(derive({ ...receipt, adjustments }, ledger.people), ledger.people);
  }).value;
  const split = preview?.adjustments.find(({ id }) => id === base.id);
  const left = split ? unallocated(split) : 0;
  const isUnstable = preview?.problems.some(
    (problem) => problem.kind === 'unstable' && problem.split === split,
  );
  const disabledReason =
    form.errors.shares ??
    form.errors.lineIds ??
    remainderText(spread === 'custom' ? left : 0, format);
  const save = () =>
    form.submit(async (values) => {
      if (await change(saveAdjustment(toAdjustment(base, values, scope)))) close();
    });

  return (
    <Sheet
      title={existing ? adjustmentName(existing) : `Add ${form.values.kind}`}
      figure={split && format(split.amountMinor)}
      hasUnsavedInput={form.isDirty}
      actions={
        existing &&
        !amountsLocked && (
          <IconButton
            icon="trash-2"
            color="danger"
            label="Delete adjustment"
            onPress={async () => (await change(removeAdjustment(base.id))) && close()}
          />
        )
      }
      footer={<Button fill label="Save" disabledReason={disabledReason} onPress={save} />}
    >
      {!amountsLocked && (
        <>
          <Segmented
            label="Kind"
            options={KIND_NAMES}
            value={form.values.kind}
            onChange={(kind) => form.set({ kind })}
          />
          <AdjustmentValue scope={scope} form={form} adjustmentId={base.id} />
        </>
      )}
      <Section label="Allocation">
        <Segmented
          label="Allocation"
          options={SPREAD_NAMES}
          value={spread}
          onChange={(spread) => form.set({ spread })}
        />
        {spread === 'custom' && (
          <AmountChecklist
            wholeMinor={split?.amountMinor}
            scope={scope}
            typed={shares}
            onChange={(shares) => form.set({ shares })}
          />
        )}
        {spread === 'lines' &&
          receipt.lines.map((line) => (
            <CheckRow
              key={line.id}
              label={lineName(line)}
              trailing={<Text color="muted">{format(line.amountMinor)}</Text>}
              value={lineIds.includes(line.id)}
              onChange={(on) => form.set({ lineIds: withChoice(lineIds, line.id, on) })}
            />
          ))}
      </Section>
      {isUnstable && (
        <Notice
          tone="warning"
          message="Refunds nearly cancel the lines, so proportions make no sense here. Choose Equal or Custom."
        />
      )}
      {split && spread !== 'custom' && !isUnstable && (
        <Section label={`Shares of ${format(split.amountMinor)}`}>
          <ShareList scope={scope} split={split} />
          {left !== 0 && (
            <Text variant="detail" color="muted" style={{ marginTop: space.sm }}>
              {format(left)} goes with the lines that have nobody yet.
            </Text>
          )}
        </Section>
      )}
      <TextField
        label="Name in the pack"
        placeholder={KIND_NAMES[form.values.kind]}
        {...form.field('label')}
      />
    </Sheet>
  );
}

export function AdjustmentSheet({ scope }: Scoped) {
  const { adjustmentId, kind = 'tax' } = useLocalSearchParams<{
    adjustmentId?: string;
    kind?: AdjustmentKind;
  }>();
  const [existing] = useState(scope.receipt.adjustments.find(({ id }) => id === adjustmentId));
  const split = scope.readOnly && scope.breakdown.adjustments.find(({ id }) => id === adjustmentId);
  return split ? (
    <SharesSheet scope={scope} split={split} />
  ) : (
    <AdjustmentForm {...{ scope, existing, kind }} />
  );
}
