import {
  personColor,
  sumOf,
  type Balance,
  type FormatAmount,
  type Ledger,
  type Person,
} from '@tallyslip/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/state/hooks';
import { radius, ruleBelow, space, themedStyles, useScheme } from '@/theme';
import { PersonLines } from './PersonLines';

interface FiguresProps {
  name: string;
  balance: Omit<Balance, 'personId'>;
  standing?: string;
  format: FormatAmount;
}

function Figures({
  name,
  balance: { paidMinor, owedMinor, netMinor },
  standing,
  format,
}: FiguresProps) {
  const styles = useStyles();
  const color = netMinor > 0 ? 'accent' : netMinor < 0 ? 'danger' : 'muted';
  return (
    <>
      <Row wrap style={styles.line}>
        <Text variant="strong">{name}</Text>
        <Text variant="strong" color={color} style={styles.end}>
          {netMinor > 0 && '+'}
          {format(netMinor)}
        </Text>
      </Row>
      <Row wrap style={styles.line}>
        <Text variant="caption" color="muted">
          Paid {format(paidMinor)}
        </Text>
        <Text variant="caption" color="muted">
          Owed {format(owedMinor)}
        </Text>
        <Text variant="caption" color={color} style={styles.end}>
          {standing}
        </Text>
      </Row>
    </>
  );
}

/** Grows from the middle: left for a debt, right for a credit. `reach` is from −1 to 1. */
function NetBar({ person, reach }: { person: Person; reach: number }) {
  const styles = useStyles();
  const backgroundColor = personColor(person)[useScheme()];
  const [left, width] = [50 + Math.min(reach, 0) * 50, Math.abs(reach) * 50];
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { left: `${left}%`, width: `${width}%`, backgroundColor }]} />
      <View style={styles.zero} />
    </View>
  );
}

export function BalanceTable({
  ledger,
  balances,
}: {
  ledger: Ledger;
  balances: readonly Balance[];
}) {
  const styles = useStyles();
  const format = useFormat(ledger.settlement);
  const [openId, setOpenId] = useState<string>();
  const largest = Math.max(1, ...balances.map(({ netMinor }) => Math.abs(netMinor)));
  const totals = {
    paidMinor: sumOf(balances, ({ paidMinor }) => paidMinor),
    owedMinor: sumOf(balances, ({ owedMinor }) => owedMinor),
    netMinor: sumOf(balances, ({ netMinor }) => netMinor),
  };

  return (
    <Section label="Paid, owed and net">
      {ledger.people.map((person, index) => {
        const balance = balances[index]!;
        const { netMinor } = balance;
        const isOpen = person.id === openId;
        const standing = netMinor > 0 ? 'gets back' : netMinor < 0 ? 'owes' : 'settled up';
        return (
          <View key={person.id} style={styles.ruled}>
            <Tappable
              aria-expanded={isOpen}
              onPress={() => setOpenId(isOpen ? undefined : person.id)}
              style={styles.row}
            >
              <Avatar person={person} />
              <Column fill>
                <Figures name={person.name} {...{ balance, standing, format }} />
                <NetBar person={person} reach={netMinor / largest} />
              </Column>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
            </Tappable>
            {isOpen && <PersonLines ledger={ledger} personId={person.id} />}
          </View>
        );
      })}
      <Column accessible testID="balance-totals" style={styles.totals}>
        <Figures name="Total" balance={totals} format={format} />
      </Column>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: ruleBelow(colors.hairline),
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  totals: { paddingTop: space.sm, paddingLeft: 44, paddingRight: 28 },
  line: { rowGap: 0 },
  end: { marginLeft: 'auto' },
  track: {
    height: 4,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  bar: { position: 'absolute', height: 4, borderRadius: radius.round },
  zero: {
    position: 'absolute',
    left: '50%',
    top: -2,
    width: 1,
    height: 8,
    backgroundColor: colors.outline,
  },
}));
