import type { Line, Point } from '@tallyslip/core';
import { useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PageImage } from '@/platform/services';
import { frameFor, PagePicture, placement } from './PagePicture';
import { distanceToLine, keptInFrame, onPage, viewOfLine, type Size } from './viewport';

export interface PageControls {
  rotate(): void;
}

interface Props {
  image: PageImage;
  size: Size;
  /** The lines on this page. */
  lines: readonly Line[];
  selectedId: string | undefined;
  showDoubts: boolean;
  onSelect(line: Line): void;
  ref: Ref<PageControls>;
}

export function ZoomablePage({ image, size, lines, selectedId, showDoubts, onSelect, ref }: Props) {
  const frame = useMemo(() => frameFor(image, size), [image, size]);
  const selected = lines.find(({ id }) => id === selectedId)?.corners;
  const opening =
    selected ??
    lines
      .filter(({ corners }) => corners)
      .slice(0, 3)
      .pop()?.corners;
  const { turns: firstTurns, ...firstPlace } = opening
    ? viewOfLine(opening, frame)
    : keptInFrame({ x: 0, y: 0, scale: 1, turns: 0 }, frame);
  // Turns stay apart from what is animated, so that they are always whole.
  const place = useSharedValue(firstPlace);
  const turns = useSharedValue(firstTurns);

  const current = () => {
    'worklet';
    return keptInFrame({ ...place.get(), turns: turns.get() }, frame);
  };

  useEffect(() => {
    if (!selected) return;
    const { x, y, scale } = viewOfLine(selected, frame);
    place.set(withTiming({ x, y, scale }, { duration: 200 }));
  }, [selected, frame, place]);

  useImperativeHandle(ref, () => ({ rotate: () => turns.set((turns.get() + 1) % 4) }));

  function selectAt({ x, y }: Point) {
    const view = current();
    const offset = onPage({ x: x - size.width / 2, y: y - size.height / 2 }, view);
    const point = { x: view.x + offset.x, y: view.y + offset.y };
    const distances = lines.map(({ corners }) =>
      corners ? distanceToLine(point, corners, frame.page) : Infinity,
    );
    const nearest = Math.min(...distances);
    if (nearest < 1) onSelect(lines[distances.indexOf(nearest)]!);
  }

  const gestures = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          const view = current();
          const moved = onPage({ x: changeX, y: changeY }, view);
          place.set({ x: view.x - moved.x, y: view.y - moved.y, scale: view.scale });
        }),
      Gesture.Pinch().onChange(({ scaleChange }) => {
        const { x, y, scale } = current();
        place.set({ x, y, scale: scale * scaleChange });
      }),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd((tap, completed) => completed && selectAt(tap)),
  );
  const style = useAnimatedStyle(() =>
    placement(keptInFrame({ ...place.get(), turns: turns.get() }, frame), frame),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View testID="preview" collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={style}>
          <PagePicture uri={image.uri} size={frame.page} {...{ lines, selectedId, showDoubts }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
