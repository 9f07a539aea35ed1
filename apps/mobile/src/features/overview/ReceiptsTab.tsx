import { FlashList } from '@shopify/flash-list';
import { countOf, totalSpent, uncountedReceipts, type Ledger } from '@tallyslip/core';
import { useWindowDimensions } from 'react-native';
import { HeroCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { LIST_PADDING, ScreenScroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSize } from '@/components/use-size';
import { useFormat } from '@/state/hooks';
import { space, typeScale } from '@/theme';
import { ReceiptRow } from './ReceiptRow';

const FIGURE_WIDTH_EM = 0.6;
const HERO_MARGINS = 88;
const NARROW_CARD = 340;

function TotalSpent({ ledger }: { ledger: Ledger }) {
  const { fontScale } = useWindowDimensions();
  const { size: card, onLayout } = useSize();
  const width = card?.width ?? NARROW_CARD;
  const total = useFormat(ledger.settlement)(totalSpent(ledger));
  const variant = (['display', 'figure', 'title', 'heading'] as const).find(
    (size) =>
      total.length * FIGURE_WIDTH_EM * typeScale[size].fontSize * fontScale < width - HERO_MARGINS,
  );
  const spending = ledger.receipts.filter(({ repayment }) => !repayment);
  const reviewed = spending.filter(({ reviewState }) => reviewState === 'reviewed').length;
  const uncounted = uncountedReceipts(ledger).length;
  return (
    <Column onLayout={onLayout} style={{ paddingVertical: space.sm }}>
      <HeroCard label="Total spent">
        <Text variant={variant ?? 'strong'} color="onHero">
          {total}{' '}
          <Text variant="strong" color="onHeroMuted" style={{ letterSpacing: 0 }}>
            {ledger.settlement.currencyCode}
          </Text>
        </Text>
        <Text variant="detail" color="onHeroMuted">
          {reviewed} of {countOf(spending.length, 'receipt')} reviewed
          {uncounted > 0 && ` · ${uncounted} not counted yet`}
        </Text>
      </HeroCard>
    </Column>
  );
}

export function ReceiptsTab({ ledger }: { ledger: Ledger }) {
  if (ledger.receipts.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="camera"
          title="No receipts yet"
          message="Take a photo or pick a file, and your phone reads the lines for you."
        />
      </ScreenScroll>
    );
  }
  return (
    <FlashList
      data={ledger.receipts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReceiptRow ledger={ledger} receipt={item} />}
      ListHeaderComponent={<TotalSpent ledger={ledger} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_PADDING}
    />
  );
}
