import {
  formatMoney,
  formatQuantity,
  isPainted,
  lineName,
  listOf,
  type Currency,
  type FormatAmount,
  type Line,
  type Person,
} from '@tallyslip/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatars } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useServices } from '@/state/hooks';
import { radius, ruleBelow, space, themedStyles } from '@/theme';
import { Amounts } from './Amounts';

const AVATARS_SHOWN = 3;

interface Props {
  line: Line;
  people: readonly Person[];
  foreign: Currency | undefined;
  brush: readonly string[] | null;
  isSelected: boolean;
  isDoubtful: boolean;
  format: FormatAmount;
  onPress(line: Line, isSelected: boolean): void;
  onEdit(line: Line): void;
}

function noteOn({ line, people, isDoubtful }: Props, assignees: readonly Person[]): string | false {
  if (isDoubtful) return 'Check against the receipt';
  if (line.followsLineId) return 'Goes with its item';
  if (line.splitMode === 'customAmount') return 'Custom amounts';
  const weightOf = ({ id }: Person) => line.shares.find(({ personId }) => personId === id)?.weight;
  if (line.splitMode === 'customWeight') return `Split ${assignees.map(weightOf).join(' : ')}`;
  const [absent, ...others] = people.filter((person) => !assignees.includes(person));
  return (
    assignees.length > AVATARS_SHOWN && !!absent && others.length === 0 && `All but ${absent.name}`
  );
}

/** Memoised, so that a tap redraws its own row and no other. */
export const LineRow = memo(function LineRow(props: Props) {
  const { line, people, foreign, brush, isSelected, isDoubtful, format, onPress, onEdit } = props;
  const styles = useStyles();
  const { locale } = useServices();
  const assignees = people.filter(({ id }) => line.shares.some(({ personId }) => personId === id));
  const name =
    (line.quantity === 1 ? '' : `${formatQuantity(line.quantity, locale)} × `) + lineName(line);
  const who = listOf(assignees.map((person) => person.name)) || 'unassigned';
  const note = noteOn(props, assignees);
  const isTicked = !!brush && isPainted(line, brush);
  const original =
    foreign && line.originalMinor !== undefined
      ? `, ${formatMoney(line.originalMinor, foreign, locale)}`
      : '';

  return (
    <View
      testID="line"
      style={[styles.row, isSelected && styles.selected, isDoubtful && styles.doubtful]}
    >
      <Tappable
        role={brush ? 'checkbox' : 'button'}
        {...(brush && { 'aria-checked': isTicked })}
        onPress={() => onPress(line, isSelected)}
        style={styles.main}
      >
        {brush && (
          <Icon
            name={isTicked ? 'check-square' : 'square'}
            size={18}
            color={isTicked ? 'accent' : 'outline'}
          />
        )}
        {isDoubtful && <Icon name="alert-triangle" size={16} color="warning" />}
        {!!line.followsLineId && <Icon name="corner-down-right" size={16} />}
        <Row fill wrap style={styles.wrapping}>
          <Column style={styles.words}>
            <Text numberOfLines={2}>{name}</Text>
            {note && (
              <Text variant="caption" color={isDoubtful ? 'warning' : 'muted'} numberOfLines={1}>
                {note}
              </Text>
            )}
          </Column>
          <View role="img" aria-label={who}>
            {assignees.length === 0 && <View style={styles.nobody} />}
            {assignees.length > 2 && assignees.length === people.length ? (
              <View style={styles.everyone}>
                <Text variant="caption" color="onAccent">
                  All
                </Text>
              </View>
            ) : (
              assignees.length > 0 && <Avatars people={assignees} most={AVATARS_SHOWN} />
            )}
          </View>
        </Row>
      </Tappable>
      <Tappable
        aria-label={`Edit ${lineName(line)}, ${format(line.amountMinor)}${original}`}
        onPress={() => onEdit(line)}
        style={styles.amount}
      >
        <Amounts
          amountMinor={line.amountMinor}
          originalMinor={line.originalMinor}
          {...{ foreign, format }}
        />
        <Icon name="chevron-right" size={18} />
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingRight: space.lg,
    justifyContent: 'flex-end',
    ...ruleBelow(colors.hairline),
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
  doubtful: { backgroundColor: colors.warningSoft },
  main: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 160,
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
  },
  wrapping: { rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: 84,
    maxWidth: '100%',
    paddingLeft: space.sm,
  },
  nobody: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  everyone: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
