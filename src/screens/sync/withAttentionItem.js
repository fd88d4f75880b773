import { useState } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useSyncStore } from '../../store/syncStore';

/** Returns a route component that passes the attention `item` of `itemId` to `ItemScreen`. */
export function withAttentionItem(ItemScreen) {
  return function AttentionItemRoute({ route, navigation }) {
    const currentItem = useSyncStore((state) =>
      state.attentionItems.find(({ id }) => id === route.params.itemId),
    );
    // A resolved item leaves the store before its screen has closed.
    const [initialItem] = useState(currentItem);
    const item = currentItem ?? initialItem;
    return item ? <ItemScreen item={item} navigation={navigation} /> : <MissingRecordScreen />;
  };
}
