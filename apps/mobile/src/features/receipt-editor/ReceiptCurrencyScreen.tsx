import { setReceiptCurrency } from '@tallyslip/core';
import { CurrencyList } from '@/components/CurrencyList';
import { useClose } from '@/components/leaving';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Scoped } from './receipt-scope';

export function ReceiptCurrencyScreen({ scope: { ledger, receipt, change } }: Scoped) {
  const close = useClose();
  return (
    <Screen title="Receipt currency">
      <CurrencyList
        header={
          <Text color="muted">
            Pick the currency that the receipt is printed in. You then check its lines in that
            currency, and enter what it cost in {ledger.settlement.currencyCode}.
          </Text>
        }
        value={(receipt.foreign ?? ledger.settlement).currencyCode}
        onChange={async (code) => (await change(setReceiptCurrency(code))) && close()}
      />
    </Screen>
  );
}
