import {
  adjustmentName,
  attempt,
  formatBasisPoints,
  parsePercent,
  percentOf,
  rateOf,
  sumOf,
  toBasisPoints,
} from '@tallyslip/core';
import { View } from 'react-native';
import { TextButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { NumberField } from '@/components/TextField';
import type { EntryForm } from '@/components/use-entry-form';
import type { Scoped } from '../receipt-scope';
import type { AdjustmentValues } from './adjustment-form';
import { typedMagnitude } from './typed-shares';

const TIP_PRESETS = [1000, 1500, 1800, 2000];
const INPUT_NAMES = { amount: 'Amount', percent: 'Percent' };
const SERVICE_WORDS = /serv|svc|s\/?c\b|gratu|bedien|coperto|layanan|khidmat|服务|サービス/i;

interface Props extends Scoped {
  form: EntryForm<AdjustmentValues>;
  adjustmentId: string;
}

function TipPresets({ scope, form, adjustmentId, base }: Props & { base: number }) {
  const { receipt, breakdown, locale, format } = scope;
  const at = receipt.adjustments.findIndex(
    ({ id, kind, label = '' }) =>
      id !== adjustmentId && (kind === 'tip' || (kind === 'fee' && SERVICE_WORDS.test(label))),
  );
  const [service, charged] = [receipt.adjustments[at], breakdown.adjustments[at]];
  return (
    <>
      {service && charged && (
        <Notice
          tone="warning"
          message={`Service is already charged: ${adjustmentName(service)} (${format(charged.amountMinor)}).`}
        />
      )}
      <Row wrap role="radiogroup" aria-label="Tip presets">
        {TIP_PRESETS.map((basisPoints) => {
          const value = formatBasisPoints(basisPoints, locale);
          return (
            <Chip
              key={value}
              label={`${value}%`}
              detail={format(percentOf(base, basisPoints))}
              selected={form.values.inputType === 'percent' && form.values.value === value}
              onPress={() => form.set({ inputType: 'percent', value })}
            />
          );
        })}
      </Row>
    </>
  );
}

export function AdjustmentValue(props: Props) {
  const { scope, form } = props;
  const { kind, inputType, value, spread, lineIds } = form.values;
  const isPercent = inputType === 'percent';
  const base =
    spread === 'lines'
      ? sumOf(scope.receipt.lines, ({ id, amountMinor }) =>
          lineIds.includes(id) ? amountMinor : 0,
        )
      : scope.breakdown.subtotalMinor;
  const rate = isPercent ? attempt(() => parsePercent(value, scope.locale)).value : undefined;
  const fineAmount =
    rate && toBasisPoints(rate) === null && typedMagnitude(rateOf(base, rate), scope);
  // A rate turns into the amount that it gave, so that 18% does not become 18.00.
  const enterAs = (next: typeof inputType) =>
    form.set({
      inputType: next,
      ...(rate && next === 'amount' && { value: typedMagnitude(rateOf(base, rate), scope) }),
    });

  return (
    <Column gap="md">
      {kind === 'tip' && <TipPresets {...props} base={base} />}
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 1, minWidth: 140 }}>
          <Segmented label="Enter as" options={INPUT_NAMES} value={inputType} onChange={enterAs} />
        </View>
        <View style={{ flexGrow: 1, flexBasis: value.length > 9 ? 220 : 140 }}>
          <NumberField
            hideLabel
            label={INPUT_NAMES[inputType]}
            placeholder={isPercent ? '0' : scope.format(0)}
            suffix={isPercent ? '%' : scope.currency.currencyCode}
            {...form.field('value')}
          />
        </View>
      </Row>
      {!!fineAmount && (
        <TextButton
          icon="arrow-right-circle"
          label={`Use the amount ${fineAmount}`}
          onPress={() => enterAs('amount')}
        />
      )}
    </Column>
  );
}
