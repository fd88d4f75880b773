import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SPACING } from '../../../constants/theme';
import { t } from '../../../i18n';
import { getPlatform } from '../../../services/platform';
import { CtgSegment } from '../../ctg/CtgSegment';
import { VisitsSegment } from '../../schedule/VisitsSegment';
import { SessionsSegment } from '../../sessions/SessionsSegment';

const SEGMENTS = [
  { name: 'sessions', icon: 'assignment', Segment: SessionsSegment },
  { name: 'visits', icon: 'event', Segment: VisitsSegment },
  { name: 'ctg', icon: 'monitor-heart', Segment: CtgSegment },
];
/** Leaves an area to swipe on a short page, and a height before the first measurement. */
const MIN_HEIGHT = 200;

/** The native pager takes no height from its pages, so it is given that of the selected one. */
export function SegmentPager({ episode }) {
  const { PagerView } = getPlatform();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeights, setPageHeights] = useState({});

  function handleSegmentChange(index) {
    setPageIndex(index);
    pagerRef.current.setPage(index);
  }

  function handlePageLayout(index, { height }) {
    setPageHeights((heights) => ({ ...heights, [index]: height }));
  }

  const options = SEGMENTS.map(({ name, icon }, index) => ({
    value: index,
    label: t(`patients.detail.segments.${name}`),
    icon,
  }));
  return (
    <Column>
      <SegmentedControl options={options} value={pageIndex} onChange={handleSegmentChange} />
      <PagerView
        ref={pagerRef}
        initialPage={0}
        onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}
        style={[styles.pager, { height: Math.max(pageHeights[pageIndex] ?? 0, MIN_HEIGHT) }]}
      >
        {SEGMENTS.map(({ name, Segment }, index) => (
          <View key={name} collapsable={false} aria-hidden={index !== pageIndex}>
            <View
              onLayout={(event) => handlePageLayout(index, event.nativeEvent.layout)}
              style={styles.content}
            >
              <Segment episode={episode} />
            </View>
          </View>
        ))}
      </PagerView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The pager clips its pages, so it spans the screen's margins to keep the cards' shadows.
  pager: { marginHorizontal: -SPACING.lg },
  // An absolute view is measured without the limit of the pager's current height.
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
