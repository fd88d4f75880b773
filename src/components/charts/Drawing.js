import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Polygon, Polyline, Rect, Svg, Text } from 'react-native-svg';

import { SPACING } from '../../constants/theme';

const COMPONENTS_BY_TAG = {
  circle: Circle,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
  text: Text,
};

/**
 * Draws the `{ height, shapes }` that `layOut(width)` returns for the available width. A screen
 * reader gets `summary`. `renderOverlay(layout)` returns what lies above the drawing.
 */
export function Drawing({ layOut, summary, renderOverlay }) {
  // The width inside a card, so that the first frame needs no measurement.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * SPACING.lg);
  const layout = layOut(width);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      <View accessible role="img" aria-label={summary}>
        <Svg width={width} height={layout.height}>
          {layout.shapes.map(({ tag, attributes, text }, index) => {
            const Shape = COMPONENTS_BY_TAG[tag];
            return (
              <Shape key={index} {...attributes}>
                {text}
              </Shape>
            );
          })}
        </Svg>
      </View>
      {renderOverlay?.(layout)}
    </View>
  );
}
