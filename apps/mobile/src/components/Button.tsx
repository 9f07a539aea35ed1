import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, useColors, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: ['accent', 'onAccent'],
  secondary: ['accentSoft', 'accent'],
  danger: ['dangerSoft', 'danger'],
  disabled: ['sunken', 'muted'],
} as const satisfies Record<string, [ground: ColorName, ink: ColorName]>;

interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  /** Disables the button, and is shown on it. */
  disabledReason?: string | undefined;
  busy?: boolean;
  /** Shares a row with other buttons. */
  fill?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'primary', disabledReason, busy = false, fill } = props;
  const colors = useColors();
  const [ground, ink] = LOOKS[disabledReason ? 'disabled' : variant];
  return (
    <Tappable
      disabled={busy || !!disabledReason}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, fill && styles.fill, { backgroundColor: colors[ground] }]}
    >
      <Row style={styles.centered}>
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {icon && !busy && <Icon name={icon} size={18} color={ink} />}
        <Text variant="strong" color={ink} align="center">
          {label}
        </Text>
      </Row>
      {!!disabledReason && (
        <Text variant="caption" color={ink} align="center">
          {disabledReason}
        </Text>
      )}
    </Tappable>
  );
}

/** A lesser action, as coloured text. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
}: Action & { color?: ColorName }) {
  return (
    <Tappable onPress={() => onPress()} style={styles.text}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Required<Action> & { color?: ColorName; disabled?: boolean };

export function IconButton({ label, onPress, icon, color = 'text', disabled }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.centered, disabled && styles.faded]}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
  },
  faded: { opacity: 0.3 },
  fill: { flexGrow: 1, flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  text: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
