import { FlashList } from '@shopify/flash-list';
import { CURRENCIES, type CurrencyInfo } from '@tallyslip/core';
import { useState, type ReactNode } from 'react';
import { space } from '@/theme';
import { EmptyState } from './EmptyState';
import { Column } from './layout';
import { CheckRow } from './rows';
import { LIST_PADDING } from './Screen';
import { Text } from './Text';
import { TextField } from './TextField';

const MOST_USED = ['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'CAD', 'AUD'];

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function search(query: string, firstCode: string): CurrencyInfo[] {
  const leading = [query.toUpperCase(), firstCode, ...MOST_USED];
  const place = ({ currencyCode }: CurrencyInfo) =>
    leading.includes(currencyCode) ? leading.indexOf(currencyCode) : leading.length;
  return CURRENCIES.filter(({ currencyCode, name, symbols }) =>
    [currencyCode, name, ...symbols].some((word) => folded(word).includes(folded(query))),
  ).sort((a, b) => place(a) - place(b));
}

interface Props {
  value: string;
  onChange(currencyCode: string): void;
  /** Gets the best match as the search is typed, or '' if there is none. */
  onMatch?(currencyCode: string): void;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
}

export function CurrencyList({ value, onChange, onMatch, header }: Props) {
  const [query, setQuery] = useState('');
  // The first choice stays on top, so that rows do not jump under the finger.
  const [firstCode] = useState(value);
  return (
    <FlashList
      data={search(query.trim(), firstCode)}
      keyExtractor={({ currencyCode }) => currencyCode}
      renderItem={({ item }) => (
        <CheckRow
          role="radio"
          label={item.name}
          trailing={
            <Text variant="control" color="muted">
              {item.currencyCode}
            </Text>
          }
          value={item.currencyCode === value}
          onChange={() => onChange(item.currencyCode)}
        />
      )}
      ListHeaderComponent={
        <Column gap="lg" style={{ paddingVertical: space.sm }}>
          {header}
          <TextField
            label="Currency"
            icon="search"
            placeholder="Search by name or code"
            autoCorrect={false}
            suffix={value}
            value={query}
            onChangeText={(text) => {
              setQuery(text);
              if (text.trim() || !value)
                onMatch?.(search(text.trim(), firstCode)[0]?.currencyCode ?? '');
            }}
          />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No such currency"
          message="Try its three-letter code, such as EUR."
        />
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_PADDING}
    />
  );
}
