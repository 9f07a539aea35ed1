import { needsCheck, type Line } from '@tallyslip/core';
import { Image, View } from 'react-native';
import { themedStyles } from '@/theme';
import { boxOf, type Frame, type Size, type Viewpoint } from './viewport';

const MARK_PADDING = 0.2;

/** Lays a page out at the window's width. */
export const frameFor = (image: Size, window: Size): Frame => ({
  window,
  page: { width: window.width, height: (window.width * image.height) / image.width },
});

/** The style that puts a page under its window as a viewpoint says. */
export function placement({ x, y, scale, turns }: Viewpoint, frame: Frame) {
  'worklet';
  const { width, height } = frame.page;
  return {
    position: 'absolute' as const,
    left: (frame.window.width - width) / 2,
    top: (frame.window.height - height) / 2,
    transform: [
      { rotate: `${turns * 90}deg` },
      { scale },
      { translateX: width / 2 - x },
      { translateY: height / 2 - y },
    ],
  };
}

interface Props {
  uri: string;
  size: Size;
  lines: readonly Line[];
  selectedId: string | undefined;
  showDoubts?: boolean;
}

/** A page, with its selected line marked and its doubtful lines outlined. */
export function PagePicture({ uri, size, lines, selectedId, showDoubts }: Props) {
  const styles = useStyles();
  return (
    <>
      {/* Without "none", Android would decode it at this small size and blur it when zoomed. */}
      <Image
        accessible
        aria-label="The receipt’s source"
        source={{ uri }}
        resizeMethod="none"
        style={size}
      />
      {lines.map((line) => {
        const isSelected = line.id === selectedId;
        if (!line.corners || !(isSelected || (showDoubts && needsCheck(line)))) return null;
        const box = boxOf(line.corners, size);
        const [width, height] = [
          box.width + 2 * MARK_PADDING * box.height,
          box.height * (1 + MARK_PADDING),
        ];
        const place = {
          left: box.x - width / 2,
          top: box.y - height / 2,
          width,
          height,
          transform: [{ rotate: `${box.angle}rad` }],
        };
        return (
          <View
            key={line.id}
            testID={isSelected ? 'selected-mark' : 'doubt-mark'}
            style={[styles.mark, isSelected && styles.selected, place]}
          />
        );
      })}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    position: 'absolute',
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.marker,
    backgroundColor: `${colors.marker}26`,
  },
  selected: { borderColor: colors.selection, backgroundColor: `${colors.selection}33` },
}));
