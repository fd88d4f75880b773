import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { useModal } from '../hooks/useModal';
import { t } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { ListRow } from './ListRow';

const MAX_HEIGHT_RATIO = 0.92;

/** A modal panel within thumb reach. It is open while it is mounted and holds no text input. */
export function BottomSheet({ title, onClose, children }) {
  useModal();
  const insets = useSafeAreaInsets();
  // On iOS a percentage would refer to Paper's shadow layer, which is only as tall as the sheet.
  const maxHeight = MAX_HEIGHT_RATIO * (useWindowDimensions().height - insets.top);
  const padding = {
    paddingTop: SPACING.sm,
    paddingRight: insets.right + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: insets.left + SPACING.lg,
  };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { maxHeight }]}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={padding}>
          <Row isSpaced>
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

/** A sheet of `actions`, which are ListRow props. A falsy action is left out. */
export function ActionSheet({ title, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.title}
          trailing={null}
          {...action}
          onPress={() => handlePress(action)}
        />
      ))}
    </BottomSheet>
  );
}

/** The header button for a screen's rare `actions`. */
export function OverflowMenu({ actions }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = t('common.moreActions');
  return (
    <>
      <IconButton icon="more-vert" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
