import { useMutation } from '@tanstack/react-query';

import { formatError } from '../i18n/format';
import { showSnackbar } from '../store/feedbackStore';
import { queryClient } from '../store/queryClient';

function showFailure(error) {
  // After `invalid_token` the user is signed out, and the snackbar could reach the next one.
  if (error.code !== 'invalid_token') showSnackbar(formatError(error));
}

/**
 * Returns `{ runAction, isRunning, error }` for the async `action`. A snackbar explains its failure,
 * unless `hasSnackbar` is false.
 */
export function useServerAction(action, { hasSnackbar = true } = {}) {
  const { mutate, isPending, error } = useMutation(
    {
      mutationFn: action,
      // By default an offline mutation waits, and would run unseen on reconnect.
      networkMode: 'always',
      onError: hasSnackbar ? showFailure : undefined,
    },
    queryClient,
  );
  return { runAction: mutate, isRunning: isPending, error };
}
