import { StyleSheet } from 'react-native';

import { RAISED_FAB_OFFSET, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { useFeedbackStore } from '../store/feedbackStore';
import { Button } from './Button';

export function Fab({ icon = 'add', label, onPress, bottomInset }) {
  const hasSnackbar = useFeedbackStore((state) => state.snackbar !== null);
  const bottom = bottomInset + (hasSnackbar ? RAISED_FAB_OFFSET : SPACING.lg);
  return (
    <Button isPill icon={icon} label={label} onPress={onPress} style={[styles.fab, { bottom }]} />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: SIZES.fab,
    paddingHorizontal: SPACING.xl,
    ...SHADOWS.fab,
  },
});
