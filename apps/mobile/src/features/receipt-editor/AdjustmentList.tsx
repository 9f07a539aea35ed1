import {
  ADJUSTMENT_KINDS,
  adjustmentName,
  basisPointsOf,
  countOf,
  formatBasisPoints,
  isConverted,
  KIND_NAMES,
  negatedIf,
  reduces,
  type Adjustment,
  type Locale,
} from '@tallyslip/core';
import { TextButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Amounts } from './Amounts';
import type { Scoped } from './receipt-scope';

const ALLOCATION_WORDS = { proportional: 'Proportional', equal: 'Equal', custom: 'Custom' };

function describe(adjustment: Adjustment, locale: Locale): string {
  const { allocation, onlyLines } = adjustment;
  const basisPoints = basisPointsOf(adjustment);
  const spread = onlyLines
    ? `Only ${countOf(onlyLines.lineIds.length, 'line')}`
    : ALLOCATION_WORDS[allocation];
  return basisPoints === undefined
    ? spread
    : `${formatBasisPoints(basisPoints, locale)}% · ${spread}`;
}

/** What follows the lines: ways to add to them, and the adjustments. */
export function AdjustmentList({ scope }: Scoped) {
  const { ledger, receipt, breakdown, readOnly, locale, format, open } = scope;
  const { lines, adjustments, foreign } = receipt;
  const canAdd = !readOnly && !isConverted(receipt);
  return (
    <>
      {lines.length === 0 && (
        <Text color="muted">No lines yet. Add each item, or one line for the whole bill.</Text>
      )}
      <Row spread wrap>
        {canAdd && <TextButton icon="plus" label="Add line" onPress={() => open('line-sheet')} />}
        {!readOnly && lines.length > 1 && (
          <TextButton icon="move" label="Reorder" onPress={() => open('reorder')} />
        )}
      </Row>
      {(canAdd || adjustments.length > 0) && (
        <Section label="Adjustments">
          {adjustments.map((one, index) => (
            <ListRow
              key={one.id}
              label={adjustmentName(one)}
              detail={describe(one, locale)}
              trailing={
                <Amounts
                  amountMinor={breakdown.adjustments[index]!.amountMinor}
                  originalMinor={
                    one.originalMinor && negatedIf(reduces(one.kind), one.originalMinor)
                  }
                  {...{ foreign, format }}
                />
              }
              onPress={() => open('adjustment-sheet', { adjustmentId: one.id })}
            />
          ))}
        </Section>
      )}
      {!readOnly &&
        ledger.people.length > 1 &&
        receipt.payments.length < 2 &&
        breakdown.differenceMinor === 0 &&
        adjustments.some(({ kind }) => kind === 'tip') && (
          <TextButton
            icon="users"
            label="Someone else paid the tip"
            onPress={() => open('payers-sheet')}
          />
        )}
      {canAdd && (
        <Row wrap role="group" aria-label="Add an adjustment">
          {ADJUSTMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon="plus"
              label={KIND_NAMES[kind]}
              onPress={() => open('adjustment-sheet', { kind })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
