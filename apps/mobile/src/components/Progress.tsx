import { ActivityIndicator, View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/theme';
import { Text } from './Text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** For a wait of unknown length. */
export function Waiting({ label }: { label: string }) {
  return (
    <View style={useStyles().waiting}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
      <Text aria-hidden color="muted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  done: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
}));
