import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, noonOf } from '@tallyslip/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { radius, space, themedStyles, useColors } from '@/theme';
import type { DatePickerProps } from './services';

/** The library's own component opens the dialog anew, and drops the choice, on every render. */
function AndroidDialog({ day, onPick, onDismiss }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(day),
      onValueChange: (_, date) => onPick(dayOf(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The calendar reports each turn of its month wheel too, so the choice waits for Done. */
function IosCalendar({ day, onPick, onDismiss }: DatePickerProps) {
  const styles = useStyles();
  const { accent } = useColors();
  const [chosen, setChosen] = useState(day);
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Column gap="sm" style={styles.card}>
          <SystemPicker
            mode="date"
            display="inline"
            value={noonOf(chosen)}
            onValueChange={(_, date) => setChosen(dayOf(date))}
            accentColor={accent}
          />
          <Row wrap>
            <Button fill variant="secondary" label="Cancel" onPress={onDismiss} />
            <Button fill label="Done" onPress={() => onPick(chosen)} />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosCalendar : AndroidDialog;

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: { padding: space.md, borderRadius: radius.xl, backgroundColor: colors.surface },
}));
