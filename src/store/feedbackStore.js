import { create } from 'zustand';

export const useFeedbackStore = create(() => ({ snackbar: null, confirmation: null }));

let lastSnackbarId = 0;

/** `action` is an optional `{ label, onPress }`. */
export function showSnackbar(message, action) {
  lastSnackbarId += 1;
  useFeedbackStore.setState({ snackbar: { id: lastSnackbarId, message, action } });
}

/** Hides the snackbar `id`, unless a newer one has replaced it. */
export function hideSnackbar(id) {
  if (id === lastSnackbarId) useFeedbackStore.setState({ snackbar: null });
}

/** Shows a dialog from `{ title, message, confirmLabel, cancelLabel, tone }`; resolves to a boolean. */
export function requestConfirmation(dialogProps) {
  return new Promise((resolve) => {
    useFeedbackStore.setState({ confirmation: { ...dialogProps, resolve } });
  });
}

export function answerConfirmation(isConfirmed) {
  useFeedbackStore.getState().confirmation?.resolve(isConfirmed);
  useFeedbackStore.setState({ confirmation: null });
}

/** Removes the snackbar and the dialog, which may name a patient of the previous user. */
export function clearFeedback() {
  hideSnackbar(lastSnackbarId);
  answerConfirmation(false);
}
