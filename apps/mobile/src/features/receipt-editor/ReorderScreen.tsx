import { lineName, moveLine } from '@tallyslip/core';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button, IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { useClose } from '@/components/leaving';
import { LIST_PADDING, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import type { Scoped } from './receipt-scope';

export function ReorderScreen({ scope: { receipt, format, change } }: Scoped) {
  const styles = useStyles();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const { lines } = receipt;
  return (
    <Screen
      title="Reorder lines"
      subtitle="Drag a line, or use its arrows"
      footer={<Button label="Done" onPress={useClose()} />}
    >
      <Animated.ScrollView ref={scroller} contentContainerStyle={LIST_PADDING}>
        <Sortable.Grid
          customHandle
          data={[...lines]}
          rowGap={6}
          activeItemScale={1.02}
          dragActivationDelay={0}
          dragActivationFailOffset={TOUCH_TARGET}
          overDrag="vertical"
          scrollableRef={scroller}
          onDragEnd={({ fromIndex, toIndex }) => change(moveLine(lines[fromIndex]!.id, toIndex))}
          renderItem={({ item, index }) => (
            <View testID="movable-line" style={styles.line}>
              <Sortable.Handle>
                <View testID="drag-handle" style={styles.handle}>
                  <Icon name="menu" />
                </View>
              </Sortable.Handle>
              <Column fill>
                <Text numberOfLines={1}>{lineName(item)}</Text>
                <Text variant="detail" color="muted">
                  {format(item.amountMinor)}
                </Text>
              </Column>
              <IconButton
                icon="arrow-up"
                label={`Move ${lineName(item)} up`}
                disabled={index === 0}
                onPress={() => change(moveLine(item.id, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${lineName(item)} down`}
                disabled={index === lines.length - 1}
                onPress={() => change(moveLine(item.id, index + 1))}
              />
            </View>
          )}
        />
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  handle: { padding: space.lg },
}));
