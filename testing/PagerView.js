import { Children, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows one page without swiping. Like the native pager, it takes no height from its pages. */
export function PagerView({ ref, initialPage = 0, onPageSelected, style, children }) {
  const [pageIndex, setPageIndex] = useState(initialPage);

  function setPage(position) {
    setPageIndex(position);
    onPageSelected?.({ nativeEvent: { position } });
  }

  useImperativeHandle(ref, () => ({ setPage }));

  return (
    <View style={style}>
      <View style={StyleSheet.absoluteFill}>{Children.toArray(children)[pageIndex]}</View>
    </View>
  );
}
