import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { useLastBackup } from './use-last-backup';

/** A quiet reminder, for the home screen once there is data to lose. */
export function BackupNote() {
  const { lastBackup } = useLastBackup();
  return (
    <Tappable onPress={() => router.navigate('/about')} style={styles.note}>
      <Icon name="lock" size={12} />
      <Text variant="caption" color="muted">
        Only on this phone. {lastBackup && `${lastBackup}.`}
      </Text>
      <Icon name="chevron-right" size={14} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
