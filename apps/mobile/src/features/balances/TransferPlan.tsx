import { countOf, transferRoute, type Ledger, type Transfer } from '@tallyslip/core';
import { View } from 'react-native';
import { HeroCard } from '@/components/Card';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/state/hooks';
import { ruleBelow, space, themedStyles } from '@/theme';

export function TransferPlan({
  ledger,
  transfers,
}: {
  ledger: Ledger;
  transfers: readonly Transfer[];
}) {
  const styles = useStyles();
  const format = useFormat(ledger.settlement);
  if (transfers.length === 0) {
    return (
      <HeroCard label="Who pays whom">
        <Text variant="title" color="onHero">
          Everyone is settled up
        </Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard label="Who pays whom">
      <View role="list" aria-label="Transfer plan">
        {transfers.map((transfer) => (
          <Row
            key={transfer.fromId + transfer.toId}
            accessible
            role="listitem"
            wrap
            style={styles.transfer}
          >
            <Text variant="strong" color="onHero">
              {transferRoute(ledger.people, transfer)}{' '}
            </Text>
            <Text variant="heading" color="onHero" style={styles.amount}>
              {format(transfer.amountMinor)}
            </Text>
          </Row>
        ))}
      </View>
      <Text variant="detail" color="onHeroMuted">
        {countOf(transfers.length, 'transfer')} in {ledger.settlement.currencyCode}, and everyone is
        even.
      </Text>
    </HeroCard>
  );
}

const useStyles = themedStyles((colors) => ({
  transfer: {
    rowGap: 0,
    paddingVertical: space.sm + 2,
    ...ruleBelow(colors.heroLine),
  },
  amount: { marginLeft: 'auto' },
}));
