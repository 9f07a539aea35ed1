import { countOf, dayOf, formatDay } from '@tallyslip/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Avatars } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Badge } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { settlementHref } from '@/routes';
import { useServices } from '@/state/hooks';
import type { SettlementSummary } from '@/storage/repository';
import { space } from '@/theme';

export function SettlementCard({
  summary,
  onDelete,
}: {
  summary: SettlementSummary;
  onDelete(): void;
}) {
  const { id, title, currencyCode, receiptCount, status, updatedAt, people } = summary;
  const edited = formatDay(dayOf(updatedAt), useServices().locale);
  return (
    <View style={styles.item}>
      <Tappable onPress={() => router.navigate(settlementHref(id))}>
        <Card>
          <Column gap="xs">
            <Text variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <Text variant="detail" color="muted">
              {currencyCode} · {countOf(receiptCount, 'receipt')} · Edited {edited}
            </Text>
          </Column>
          <Row spread wrap>
            {status === 'draft' ? (
              <Badge icon="edit-3" label="Draft" />
            ) : (
              <Badge tone="good" icon="lock" label="Finalized" />
            )}
            <Avatars people={people} />
          </Row>
        </Card>
      </Tappable>
      <View style={styles.delete}>
        <IconButton icon="trash-2" color="muted" label={`Delete ${title}`} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.md },
  title: { marginRight: space.xxl },
  delete: { position: 'absolute', top: space.sm, right: space.xs },
});
