import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { t } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { ListRow } from './ListRow';

/** A modal panel within thumb reach. It is open while it is mounted and holds no text input. */
export function BottomSheet({ title, onClose, children }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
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
    maxHeight: '92%',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  content: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
