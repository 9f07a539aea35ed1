import { formatMoney, type Currency, type FormatAmount, type Minor } from '@tallyslip/core';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useServices } from '@/state/hooks';

interface Props {
  amountMinor: Minor;
  originalMinor: Minor | undefined;
  foreign: Currency | undefined;
  format: FormatAmount;
}

/** An amount, over the one that it was converted from. */
export function Amounts({ amountMinor, originalMinor, foreign, format }: Props) {
  const { locale } = useServices();
  return (
    <View style={{ flexShrink: 1 }}>
      <Text variant="strong" align="right">
        {format(amountMinor)}
      </Text>
      {foreign && originalMinor !== undefined && (
        <Text variant="caption" color="muted" align="right">
          {formatMoney(originalMinor, foreign, locale)}
        </Text>
      )}
    </View>
  );
}
