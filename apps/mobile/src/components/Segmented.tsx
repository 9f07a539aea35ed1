import { useWindowDimensions, View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  /** Each value's caption, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  /** Whether it switches what the screen shows, rather than setting a value. */
  tabs?: boolean;
}

export function Segmented<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, tabs } = props;
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > 1.1;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrapping]}
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const selected = option === value;
        return (
          <Tappable
            key={option}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              options[option].includes(' ') && styles.phrase,
              selected && styles.selected,
            ]}
          >
            <Text variant="control" color={selected ? 'accent' : 'muted'} align="center">
              {options[option]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.md + 2,
    backgroundColor: colors.sunken,
  },
  wrapping: { flexWrap: 'wrap' },
  phrase: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: radius.md + 2,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  selected: { backgroundColor: colors.surface },
}));
