import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

/** The one figure that matters on a screen. Text inside takes `onHero` or `onHeroMuted`. */
export function HeroCard({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={useStyles().hero}>
      <Text variant="overline" color="onHeroMuted" heading={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  hero: { gap: space.sm, padding: 20, borderRadius: radius.xl, backgroundColor: colors.hero },
}));
