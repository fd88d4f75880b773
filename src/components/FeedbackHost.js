import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { COLORS, RADII, SPACING } from '../constants/theme';
import { useModal } from '../hooks/useModal';
import { t } from '../i18n';
import { answerConfirmation, hideSnackbar, useFeedbackStore } from '../store/feedbackStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Column } from './Layout';

const SNACKBAR_DURATION_MS = 3000;
const ACTION_SNACKBAR_DURATION_MS = 8000;
const FOOTER_CLEARANCE = 72;

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  tone,
}) {
  useModal();
  return (
    <Portal>
      <Dialog visible onDismiss={() => answerConfirmation(false)} style={styles.dialog}>
        <Column gap="lg" role="alertdialog" aria-label={title} style={styles.dialogContent}>
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          <ScrollView style={styles.message}>
            <AppText>{message}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button
              variant="outline"
              label={cancelLabel}
              onPress={() => answerConfirmation(false)}
            />
            <Button tone={tone} label={confirmLabel} onPress={() => answerConfirmation(true)} />
          </ButtonRow>
        </Column>
      </Dialog>
    </Portal>
  );
}

/** Renders the snackbar and the confirmation dialog of the feedback store. */
export function FeedbackHost() {
  const { snackbar, confirmation } = useFeedbackStore();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <>
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
          onDismiss={() => hideSnackbar(snackbar.id)}
          wrapperStyle={{ bottom: keyboardHeight + FOOTER_CLEARANCE }}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.card, backgroundColor: COLORS.surface },
  dialogContent: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  message: { maxHeight: 300 },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADII.input },
});
