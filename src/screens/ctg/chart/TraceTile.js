import { addSeconds } from 'date-fns';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { COLORS, SPACING, TONES } from '../../../constants/theme';
import { buildTile } from '../../../domain/ctgGeometry';
import { formatTime } from '../../../i18n/format';

/** The labels lie on a grid of fixed size. */
export const MAX_LABEL_FONT_SCALE = 1.3;
const TIME_LABEL_WIDTH = 56;
const MARK_HEIGHT = 4;

/** A few minutes of paper. It is memoized, so scrolling builds only the tiles that enter the view. */
export const TraceTile = memo(function TraceTile({ trace, paper, index }) {
  const tile = buildTile(trace, paper, index);
  const { tileWidth, height, fhrTop, fhrBottom } = paper;
  return (
    <View style={[styles.tile, { left: index * tileWidth }]}>
      <Svg width={tileWidth} height={height}>
        <Rect {...paper.normalBand} width={tileWidth} fill={COLORS.referenceBand} />
        {tile.decelerations.map((mark) => (
          <G key={mark.x} fill={TONES.amber.color}>
            <Rect {...mark} y={fhrTop} height={fhrBottom - fhrTop} fillOpacity={0.1} />
            <Rect {...mark} y={fhrTop - MARK_HEIGHT} height={MARK_HEIGHT} rx={MARK_HEIGHT / 2} />
          </G>
        ))}
        <G fill="none" strokeWidth={1.25} strokeLinejoin="round">
          <Path
            d={paper.gridPath}
            stroke={COLORS.inputBorder}
            strokeOpacity={0.3}
            strokeWidth={1}
          />
          <Path d={tile.baselinePath} stroke={COLORS.text} strokeDasharray="4 4" />
          <Path d={tile.fhrPath} stroke={TONES.primary.color} strokeLinecap="round" />
          <Path d={tile.tocoPath} stroke={COLORS.secondSeries} strokeLinecap="round" />
        </G>
      </Svg>
      {tile.timeLabels.map(({ second, x }) => (
        <AppText
          key={second}
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.timeLabel, { left: x, top: paper.tocoBottom }]}
        >
          {formatTime(addSeconds(trace.startedAt, second))}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0 },
  timeLabel: {
    position: 'absolute',
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    marginTop: SPACING.xs,
  },
});
