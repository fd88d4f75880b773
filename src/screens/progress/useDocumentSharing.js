import { useEffect, useState } from 'react';

import { getPlatform } from '../../services/platform';
import { useAuthStore } from '../../store/authStore';
import { readClock } from '../../store/clockStore';

/**
 * The state of a screen's PDF. `shareDocument(buildDocument)` passes `{ account, clock,
 * includesSensitive }` to `buildDocument` and resolves to whether the share sheet opened.
 */
export function useDocumentSharing() {
  const [includesSensitive, setIncludesSensitive] = useState(false);
  const [status, setStatus] = useState('idle');

  // On Android the receiving app may still read the file after the share sheet has closed.
  useEffect(() => () => getPlatform().documents.removeFiles(), []);

  async function shareDocument(buildDocument) {
    setStatus('sharing');
    try {
      const { account } = useAuthStore.getState();
      await getPlatform().documents.sharePdf(
        buildDocument({ account, clock: readClock(), includesSensitive }),
      );
    } catch {
      setStatus('failed');
      return false;
    }
    setStatus('idle');
    // Her consent covers one recipient.
    setIncludesSensitive(false);
    return true;
  }

  return {
    includesSensitive,
    setIncludesSensitive,
    isSharing: status === 'sharing',
    hasFailed: status === 'failed',
    shareDocument,
  };
}
