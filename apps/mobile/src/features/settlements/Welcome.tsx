import { PERSON_COLORS } from '@tallyslip/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { TextButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { radius, space, themedStyles, useScheme } from '@/theme';

const LINE_WIDTHS = [56, 40, 64, 48];
const TEETH = 9;

/** A slip with each line in someone's colour. */
function SlipPicture() {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <View aria-hidden style={styles.halo}>
      <View style={styles.slip}>
        {LINE_WIDTHS.map((width, index) => (
          <Row key={width}>
            <View style={[styles.dot, { backgroundColor: PERSON_COLORS[index]?.[scheme] }]} />
            <View style={[styles.print, { width }]} />
            <View style={[styles.print, styles.price]} />
          </Row>
        ))}
        <Row spread style={styles.total}>
          <Icon name="check-circle" color="accent" />
          <View style={[styles.print, styles.sum]} />
        </Row>
        <View style={styles.teeth}>
          {Array.from({ length: TEETH }, (_, index) => (
            <View key={index} style={styles.tooth} />
          ))}
        </View>
      </View>
    </View>
  );
}

export function Welcome() {
  const styles = useStyles();
  return (
    <View style={styles.welcome}>
      <SlipPicture />
      <Text variant="heading" align="center" heading={2}>
        No settlements yet
      </Text>
      <Text color="muted" align="center" style={styles.pitch}>
        Photograph the receipts, tap who had what, and send everyone the proof, to the cent.
      </Text>
      <Row gap="xs" style={styles.promise}>
        <Icon name="lock" size={13} />
        <Text variant="detail" color="muted">
          Everything stays on this phone
        </Text>
      </Row>
      <TextButton label="New phone? Restore a backup" onPress={() => router.navigate('/about')} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  pitch: { maxWidth: 270 },
  promise: { marginTop: space.sm },
  halo: {
    width: 232,
    height: 232,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  slip: {
    width: 144,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-5deg' }],
  },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  print: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  price: { width: 18, marginLeft: 'auto' },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  sum: { width: 40, height: 8, backgroundColor: colors.accent },
  teeth: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -5.5,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  tooth: {
    width: 11,
    height: 11,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
