import {
  attempt,
  dayOf,
  formatDay,
  formatPlain,
  isConverted,
  negatedIf,
  parseAmount,
  setDate,
  setPrintedTotal,
} from '@tallyslip/core';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout';
import { SwitchRow } from '@/components/rows';
import { NumberField, PickerField } from '@/components/TextField';
import { useServices } from '@/state/hooks';
import type { Scoped } from './receipt-scope';
import { useLiveField } from './use-live-field';

function DateField({ scope: { receipt, readOnly, locale, change } }: Scoped) {
  const { DatePicker, now } = useServices();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Date"
        icon="calendar"
        value={receipt.date ? formatDay(receipt.date, locale) : 'Not set'}
        disabled={readOnly}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        <DatePicker
          day={receipt.date ?? dayOf(now())}
          onDismiss={() => setPicking(false)}
          onPick={(day) => {
            setPicking(false);
            void change(setDate(day));
          }}
        />
      )}
    </>
  );
}

export function ReceiptFields({ scope }: Scoped) {
  const { receipt, breakdown, readOnly, currency, locale, format, change } = scope;
  const total = receipt.printedTotalMinor;
  // Zero and an empty field have no sign, so the switch remembers it across them.
  const [wasReturn, setWasReturn] = useState(false);
  const isReturn = total ? total < 0 : wasReturn;
  const parse = (text: string) =>
    attempt(() => (text.trim() ? parseAmount(text, currency, locale) : null));

  const totalField = useLiveField({
    stored: total === null ? '' : formatPlain(Math.abs(total), currency, locale),
    errorIn: (text) => parse(text).error,
    save(text, undoGroup) {
      // Text that is no amount clears the total, so that a stale one cannot pass review.
      const amount = parse(text).value ?? null;
      setWasReturn(isReturn);
      void change(setPrintedTotal(amount && negatedIf(isReturn && amount > 0, amount)), undoGroup);
    },
  });
  const setReturn = (on: boolean) => {
    Keyboard.dismiss();
    setWasReturn(on);
    if (total) void change(setPrintedTotal(negatedIf(on, Math.abs(total))));
  };

  return (
    <>
      <Row wrap style={styles.pair}>
        <View style={styles.date}>
          <DateField scope={scope} />
        </View>
        <View style={[styles.total, totalField.value.length > 8 && styles.whole]}>
          <NumberField
            label="Printed total"
            placeholder={format(0)}
            suffix={currency.currencyCode}
            readOnly={readOnly || isConverted(receipt)}
            {...totalField}
          />
        </View>
      </Row>
      {!readOnly && !isConverted(receipt) && (isReturn || breakdown.computedTotalMinor <= 0) && (
        <SwitchRow
          label="Return slip"
          detail="The total is money got back"
          value={isReturn}
          onChange={setReturn}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 156 },
  total: { flexGrow: 2, flexBasis: 120 },
  whole: { flexBasis: 220 },
});
