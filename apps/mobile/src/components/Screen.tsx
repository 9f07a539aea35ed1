import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Column } from './layout';
import { useGoBack } from './leaving';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string | undefined;
  /** Stands in the title's place, for a screen whose title can be edited. */
  titleField?: ReactNode;
  /** The first screen has a large title and no way back. */
  isHome?: boolean;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place of the primary button. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, subtitle, titleField, isHome, actions, footer, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, styles.topBar, isHome && styles.homeBar]}>
        {!isHome && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
        <Column fill>
          {titleField ?? (
            <Text variant={isHome ? 'title' : 'heading'} heading={1} numberOfLines={1}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              {...(!!titleField && { heading: 1 })}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </View>
      <Column fill style={[styles.column, !footer && { paddingBottom: bottom }]}>
        {children}
      </Column>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** For a screen's own list, so that it lines up with `ScreenScroll`. */
export const LIST_PADDING = { paddingHorizontal: space.lg, paddingBottom: space.xl } as const;

export function ScreenScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LIST_PADDING, { paddingTop: space.sm, gap: space.lg, flexGrow: 1 }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  homeBar: { minHeight: 72, paddingLeft: space.lg },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
}));
