import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '../../../components/Layout';
import { SPACING } from '../../../constants/theme';
import {
  DEFAULT_BOX_SIZE,
  fitBoxSize,
  getFhrRange,
  layOutPaper,
  listVisibleTiles,
} from '../../../domain/ctgGeometry';
import { t } from '../../../i18n';
import { AXIS_WIDTH, TraceAxis } from './TraceAxis';
import { OVERVIEW_HEIGHT, TraceOverview } from './TraceOverview';
import { TraceTile } from './TraceTile';

const SCROLL_THROTTLE_MS = 16;

function usePaper(fhr, height) {
  return useMemo(() => {
    const range = getFhrRange(fhr);
    const boxSize = height ? fitBoxSize(range, height - OVERVIEW_HEIGHT) : DEFAULT_BOX_SIZE;
    return layOutPaper(range, boxSize);
  }, [fhr, height]);
}

/** FHR over uterine activity on scrolling paper, above the overview. It fills `height` if given. */
export function TraceChart({ trace, height }) {
  const scrollRef = useRef(null);
  // The width inside a card, so that the first frame needs no measurement.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * SPACING.lg);
  const [startSec, setStartSec] = useState(0);
  const paper = usePaper(trace.fhr, height);
  const { durationSec } = trace;
  const windowSec = (width - AXIS_WIDTH) / paper.secondWidth;
  const paperWidth = Math.max(durationSec, windowSec) * paper.secondWidth;

  function scrollToSecond(second) {
    const x = Math.max(0, Math.min(second, durationSec - windowSec)) * paper.secondWidth;
    scrollRef.current.scrollTo({ x, animated: false });
  }

  return (
    <Column onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <View style={{ height: paper.height }}>
        <TraceAxis paper={paper} />
        <ScrollView
          ref={scrollRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={(event) => setStartSec(event.nativeEvent.contentOffset.x / paper.secondWidth)}
          // A rotation changes the box size, and must not change the time that is shown.
          onContentSizeChange={() => scrollToSecond(startSec)}
          style={styles.viewport}
        >
          <View
            accessible
            role="img"
            aria-label={t('ctg.chart.label')}
            style={[styles.paper, { width: paperWidth, height: paper.height }]}
          >
            {listVisibleTiles({ startSec, windowSec, durationSec }).map((index) => (
              <TraceTile key={index} trace={trace} paper={paper} index={index} />
            ))}
          </View>
        </ScrollView>
      </View>
      <TraceOverview
        trace={trace}
        width={width}
        startSec={startSec}
        windowSec={windowSec}
        onSeek={scrollToSecond}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { marginLeft: AXIS_WIDTH },
  paper: { overflow: 'hidden' },
});
