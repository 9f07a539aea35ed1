import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/state/hooks';
import { CONTENT_WIDTH, radius, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { useClose, useDiscardQuestion, useGoBack } from './leaving';
import { Text } from './Text';
import { InputContext } from './TextField';
import { useSize } from './use-size';

interface Props {
  title: string;
  /** A figure that stays in view while the content scrolls. */
  figure?: string | undefined;
  /** Icon buttons beside Close. */
  actions?: ReactNode;
  /** Buttons that stay in view at the bottom. */
  footer?: ReactNode;
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

interface Parts {
  dismiss(): void;
  measureFooter(event: LayoutChangeEvent): void;
}

// The library takes its header and footer as components, which would remount if made per render.
const PartsContext = createContext<Props & Parts>({ title: '', dismiss() {}, measureFooter() {} });

function Header() {
  const styles = useStyles();
  const { title, figure, actions, dismiss } = use(PartsContext);
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.header}>
        <Text variant="heading" heading={1} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {!!figure && (
          <Text variant="strong" color="accent">
            {figure}
          </Text>
        )}
        {actions}
        <IconButton icon="x" label="Close" onPress={dismiss} />
      </View>
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  const { footer, measureFooter } = use(PartsContext);
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <BottomSheetFooter {...props}>
      <Row wrap onLayout={measureFooter} style={[useStyles().footer, { paddingBottom }]}>
        {footer}
      </Row>
    </BottomSheetFooter>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** The body of a route whose name ends in `-sheet`. */
export function Sheet(props: Props) {
  const { title, footer, hasUnsavedInput = false, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const close = useClose();
  const { size: footerSize, onLayout: measureFooter } = useSize();
  const { SheetInput } = useServices();
  const input = useMemo(() => ({ Input: SheetInput }), [SheetInput]);
  const dismiss = useGoBack();
  useDiscardQuestion(hasUnsavedInput);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.scrim}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.column}>
        <PartsContext value={{ ...props, dismiss, measureFooter }}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            backgroundComponent={Background}
            handleComponent={Header}
            {...(!!footer && { footerComponent: Footer })}
            enablePanDownToClose={!hasUnsavedInput}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            topInset={top + space.lg}
            onClose={close}
          >
            <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Column
                gap="lg"
                style={[styles.content, { marginBottom: footerSize?.height ?? bottom }]}
              >
                <InputContext value={input}>{children}</InputContext>
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </PartsContext>
      </View>
    </View>
  );
}

const SLIDE = { duration: 220 };

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.sm },
  footer: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
