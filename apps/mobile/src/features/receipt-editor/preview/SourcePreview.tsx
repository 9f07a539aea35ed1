import type { Line, Receipt } from '@tallyslip/core';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, TextButton } from '@/components/Button';
import { Waiting } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useSize } from '@/components/use-size';
import { radius, space, themedStyles } from '@/theme';
import { usePageImage } from './use-page-image';
import { ZoomablePage, type PageControls } from './ZoomablePage';

const SHARE_OF_SCREEN = 0.26;

interface Props {
  receipt: Receipt;
  sourcePath: string;
  selectedId: string | undefined;
  onSelect(line: Line): void;
  folded: boolean;
  onFold(folded: boolean): void;
}

export function SourcePreview({
  receipt,
  sourcePath,
  selectedId,
  onSelect,
  folded,
  onFold,
}: Props) {
  const styles = useStyles();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const { lines, sourcePages = 1 } = receipt;
  // Paging by hand holds until another line is selected.
  const [paged, setPaged] = useState({ selectedId, page: 1 });
  const selectedPage =
    paged.selectedId === selectedId ? undefined : lines.find(({ id }) => id === selectedId)?.page;
  const page = selectedPage ?? paged.page;
  if (paged.selectedId !== selectedId) setPaged({ selectedId, page });
  const turnPage = (by: number) => setPaged({ selectedId, page: page + by });
  const image = usePageImage(sourcePath, page);
  const controls = useRef<PageControls>(null);
  const { size, onLayout } = useSize();

  return (
    <>
      {folded && (
        <View style={styles.strip}>
          <TextButton icon="image" label="Show the source" onPress={() => onFold(false)} />
        </View>
      )}
      <View onLayout={onLayout} style={[styles.window, { height }, folded && styles.hidden]}>
        {image === undefined && <Waiting label="Opening the source…" />}
        {image === null && (
          <Text color="muted" align="center">
            The source file is missing or damaged.
          </Text>
        )}
        {image && size && (
          <ZoomablePage
            key={image.uri}
            ref={controls}
            showDoubts={receipt.reviewState === 'unreviewed'}
            lines={lines.filter((line) => (line.page ?? 1) === page)}
            {...{ image, size, selectedId, onSelect }}
          />
        )}
        {sourcePages > 1 && (
          <View style={[styles.tools, styles.left]}>
            <IconButton
              icon="chevron-left"
              label="Previous page"
              disabled={page === 1}
              onPress={() => turnPage(-1)}
            />
            <Text variant="caption">
              {page} of {sourcePages}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next page"
              disabled={page >= sourcePages}
              onPress={() => turnPage(1)}
            />
          </View>
        )}
        <View style={[styles.tools, styles.right]}>
          <IconButton
            icon="rotate-cw"
            label="Rotate the source"
            onPress={() => controls.current?.rotate()}
          />
          <IconButton icon="chevron-up" label="Hide the source" onPress={() => onFold(true)} />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.sunken },
  hidden: { display: 'none' },
  strip: { alignItems: 'center', backgroundColor: colors.sunken },
  tools: {
    position: 'absolute',
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 4px #00000040',
  },
  left: { left: space.sm },
  right: { right: 2, flexDirection: 'column' },
}));
