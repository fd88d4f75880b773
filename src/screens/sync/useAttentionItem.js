import { useState } from 'react';

import { useSyncStore } from '../../store/syncStore';

/** Returns the item as it was when the screen opened, so that resolving it does not blank the screen. */
export function useAttentionItem(itemId) {
  const [item] = useState(() =>
    useSyncStore.getState().attentionItems.find(({ id }) => id === itemId),
  );
  return item;
}
