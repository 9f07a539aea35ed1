import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.emblem}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <Text variant="heading" align="center" heading={2}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  emblem: {
    padding: 18,
    marginBottom: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.accentSoft,
  },
  message: { maxWidth: 320 },
}));
