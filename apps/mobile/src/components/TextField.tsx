import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Services } from '@/platform/services';
import { FONTS, radius, space, themedStyles, TOUCH_TARGET, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** A sheet provides the input that lifts it above the keyboard. */
export const InputContext = createContext<{ Input: Services['SheetInput'] }>({ Input: TextInput });

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  ) : null;
}

function Caption({ children }: { children: string }) {
  return (
    <Text aria-hidden variant="caption" color="muted">
      {children}
    </Text>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose row already says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string | undefined;
  icon?: IconName;
  /** A unit, or a button. */
  suffix?: ReactNode;
  ref?: Ref<TextInput> | undefined;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, icon, suffix, onFocus, onBlur, style, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const context = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && <Caption>{label}</Caption>}
      <View
        style={[
          styles.frame,
          input.readOnly && styles.locked,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <context.Input
          aria-label={label}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !suffix && styles.inset, style]}
          {...input}
          // Only what was there before: selecting later would let the next digit replace the rest.
          selectTextOnFocus={!!input.selectTextOnFocus && !!input.value && !focused}
        />
        {typeof suffix === 'string' ? (
          <Text variant="detail" color="muted" style={[styles.inset, styles.unit]}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

/** A field with the number pad. */
export function NumberField(props: TextFieldProps) {
  return <TextField inputMode="decimal" returnKeyType="done" selectTextOnFocus {...props} />;
}

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({ label, value, icon, disabled, onPress }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Caption>{label}</Caption>
      <Tappable
        aria-label={`${label}: ${value}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.frame, styles.inset, disabled && styles.locked]}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon name={icon} size={16} />
      </Tappable>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET + 2,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  locked: { borderColor: colors.hairline, backgroundColor: colors.background },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inset: { paddingRight: space.md },
  unit: { flexShrink: 0 },
  value: { flex: 1 },
}));
