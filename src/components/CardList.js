import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FAB_CLEARANCE, SPACING } from '../constants/theme';
import { useRefresh } from '../hooks/useRefresh';

function Separator() {
  return <View style={styles.separator} />;
}

/** A FlashList of cards with the screen's margins, for a Screen with `isScrollable={false}`. */
export function CardList({ onRefresh, ...listProps }) {
  const refreshProps = useRefresh(onRefresh);
  const paddingBottom = FAB_CLEARANCE + useSafeAreaInsets().bottom;
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row that sorts to the top is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...(onRefresh && refreshProps)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
});
