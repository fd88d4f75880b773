import { useMutation } from '@tanstack/react-query';

import { formatError } from '../i18n/format';
import { showSnackbar } from '../store/feedbackStore';
import { queryClient } from '../store/queryClient';

/** Returns `{ runAction, isRunning }` for the async `action`. A snackbar explains its failure. */
export function useServerAction(action) {
  const { mutate, isPending } = useMutation(
    {
      mutationFn: action,
      // By default an offline mutation waits, and would run unseen on reconnect.
      networkMode: 'always',
      onError: (error) => showSnackbar(formatError(error)),
    },
    queryClient,
  );
  return { runAction: (argument) => mutate(argument), isRunning: isPending };
}
