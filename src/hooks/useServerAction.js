import { useMutation } from '@tanstack/react-query';

import { formatError } from '../i18n/format';
import { showSnackbar } from '../store/feedbackStore';
import { queryClient } from '../store/queryClient';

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
      onError: (failure) => hasSnackbar && showSnackbar(formatError(failure)),
    },
    queryClient,
  );
  return { runAction: mutate, isRunning: isPending, error };
}
