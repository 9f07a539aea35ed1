import type { ReactNode } from 'react';
import { Pressable, Switch, useWindowDimensions, View } from 'react-native';
import { radius, ruleBelow, space, themedStyles, useColors } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  label: string;
  detail?: string | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ToggleProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

const ROOM_FOR_BOX = 120;

/** A long label sends what stands beside it to the next line, rather than be squeezed. */
const useRoomFor = (label: string, beside = 0) =>
  (Math.min(label.length * 9, 130) + beside) * useWindowDimensions().fontScale;

function RowContent({ label, detail, leading, trailing }: RowProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      <Row fill wrap style={styles.content}>
        <Column style={[styles.words, { flexBasis: useRoomFor(label) }]}>
          <Text>{label}</Text>
          {!!detail && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
    </>
  );
}

/** With `onPress` it is a button, and shows a chevron. */
export function ListRow({
  onPress,
  ...content
}: RowProps & { onPress?: (() => void) | undefined }) {
  const styles = useStyles();
  return onPress ? (
    <Tappable onPress={() => onPress()} style={[styles.row, styles.ruled]}>
      <RowContent {...content} />
      <Icon name="chevron-right" size={18} />
    </Tappable>
  ) : (
    <View style={[styles.row, styles.ruled]}>
      <RowContent {...content} />
    </View>
  );
}

interface CheckProps extends ToggleProps {
  role?: 'checkbox' | 'radio';
  /** A control of its own beside the checkbox, such as a stepper. */
  control?: ReactNode;
}

export function CheckRow({ value, onChange, role = 'checkbox', control, ...content }: CheckProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pair, styles.ruled]}>
      <Tappable
        role={role}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.words, { flexBasis: useRoomFor(content.label, ROOM_FOR_BOX) }]}
      >
        <View style={[styles.box, role === 'radio' && styles.round, value && styles.ticked]}>
          {value && <Icon name="check" size={15} color="onAccent" />}
        </View>
        <RowContent {...content} />
      </Tappable>
      {control}
    </View>
  );
}

export function SwitchRow({ value, onChange, ...content }: ToggleProps) {
  const styles = useStyles();
  const colors = useColors();
  // The whole row toggles, but screen readers and keyboards meet only the switch.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.ruled]}
    >
      <RowContent {...content} />
      <Switch
        aria-label={content.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        {...{ thumbColor: colors.onHero, activeThumbColor: colors.onHero }}
      />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  ruled: ruleBelow(colors.hairline),
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  content: { justifyContent: 'flex-end', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
