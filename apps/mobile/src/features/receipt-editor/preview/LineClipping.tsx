import type { Corners, Line } from '@tallyslip/core';
import { View } from 'react-native';
import { useSize } from '@/components/use-size';
import { radius, themedStyles } from '@/theme';
import { frameFor, PagePicture, placement } from './PagePicture';
import { usePageImage } from './use-page-image';
import { viewOfLine } from './viewport';

/** The strip of the source that a line was read from, to correct it by while the sheet hides the rest. */
export function LineClipping({
  sourcePath,
  line,
  corners,
}: {
  sourcePath: string;
  line: Line;
  corners: Corners;
}) {
  const styles = useStyles();
  const image = usePageImage(sourcePath, line.page ?? 1);
  const { size, onLayout } = useSize();
  const frame = image && size && frameFor(image, size);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.window}>
      {image && frame && (
        <View style={placement(viewOfLine(corners, frame), frame)}>
          <PagePicture uri={image.uri} size={frame.page} lines={[line]} selectedId={line.id} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    height: 64,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
