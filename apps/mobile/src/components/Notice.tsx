import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const TONES = {
  neutral: { ground: 'sunken', ink: 'muted', icon: 'info' },
  good: { ground: 'accentSoft', ink: 'accent', icon: 'check' },
  warning: { ground: 'warningSoft', ink: 'warning', icon: 'alert-triangle' },
  danger: { ground: 'dangerSoft', ink: 'danger', icon: 'alert-circle' },
} as const;

interface Toned {
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A banner. Its children are `TextButton`s that say what to do next. */
export function Notice(props: Toned & { message: string; children?: ReactNode }) {
  const { tone = 'neutral', icon = TONES[tone].icon, message, children } = props;
  const { ground, ink } = TONES[tone];
  useAnnouncement(message);
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.notice, !!children && styles.withActions, { backgroundColor }]}>
      <Icon name={icon} size={18} color={ink} />
      <Column fill>
        <Text variant="detail">{message}</Text>
        {!!children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </View>
  );
}

export function Badge({ tone = 'neutral', icon, label }: Toned & { label: string }) {
  const { ground, ink } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  withActions: { paddingBottom: 0 },
  actions: { columnGap: space.xl, rowGap: 0 },
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.sm },
});
