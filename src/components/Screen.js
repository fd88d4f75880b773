import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FAB_CLEARANCE, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { useRefresh } from '../hooks/useRefresh';
import { Background } from './Background';
import { Fab } from './Fab';
import { Column } from './Layout';
import { ScreenHeader } from './ScreenHeader';

/** Without a footer, the room above the keyboard for a submit button below the focused field. */
const INLINE_BUTTON_HEIGHT = SIZES.touchTarget + 2 * SPACING.md;

/**
 * The frame of every screen: gradient, safe areas, header and scrolling content. A tab gets a large
 * title and any other screen a back button. `footer` stays above the keyboard, `fab` holds Fab
 * props, and `onRefresh` (async) enables pull-to-refresh. With `isScrollable={false}` the children
 * fill the screen without margins. `keyboardMode` is the `mode` of KeyboardAwareScrollView.
 */
export function Screen({
  title,
  subtitle,
  headerTrailing,
  footer,
  fab,
  onRefresh,
  isScrollable = true,
  scrollRef,
  keyboardMode,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = useRefresh(onRefresh);
  const bottomInset = isTab ? 0 : insets.bottom;
  const paddingBottom = (fab ? FAB_CLEARANCE : SPACING.lg) + (footer ? 0 : bottomInset);

  return (
    <Background
      style={{
        paddingTop: insets.top + SPACING.md,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {title && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          trailing={headerTrailing}
          hasBackButton={!isTab}
        />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          mode={keyboardMode}
          bottomOffset={(footer ? footerHeight : INLINE_BUTTON_HEIGHT) + SIZES.touchTarget}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column isExpanded>{children}</Column>
      )}
      {fab && <Fab {...fab} bottomInset={bottomInset} />}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.surface,
    ...SHADOWS.bar,
  },
});
