import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { NoDataScreen } from '../../components/ServerStates';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { TraceCaption, TraceLegend } from './chart/TraceCard';
import { TraceChart } from './chart/TraceChart';
import { formatRecording } from './ctgText';
import { useCachedCtg } from './useCachedCtg';

const SIDE_PANEL_WIDTH = 128;

/** The chart at the size of the free space. It scrolls only where the smallest boxes do not fit. */
function FittedChart({ trace }) {
  const [height, setHeight] = useState(null);
  return (
    <ScrollView
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.chartArea}
    >
      <TraceChart trace={trace} height={height} />
    </ScrollView>
  );
}

/** The trace alone, at the size of the screen. In landscape its header moves to the side. */
export function CtgFullScreen({ route, navigation }) {
  const query = useCachedCtg(route.params.ctgId);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const ctg = query.data;
  if (!ctg) return <NoDataScreen feature="ctg" query={query} />;

  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <Column gap="sm" style={isLandscape && styles.sidePanel}>
        <Row gap="md" isWrapping={isLandscape}>
          <IconButton
            icon="fullscreen-exit"
            tone="primary"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Column style={styles.title}>
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {ctg.patientName ?? t('ctg.title')}
            </AppText>
            <AppText variant="caption">{formatRecording(ctg)}</AppText>
          </Column>
        </Row>
        <TraceCaption />
        {isLandscape && <TraceLegend />}
      </Column>
      <FittedChart trace={ctg} />
      {!isLandscape && (
        <Column gap="sm">
          <TraceLegend />
          <Row>
            <Icon name="screen-rotation" tone="neutral" size={SIZES.chipIcon} />
            <AppText variant="caption">{t('ctg.chart.rotateHint')}</AppText>
          </Row>
        </Column>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.sm, padding: SPACING.md, backgroundColor: COLORS.surface },
  landscapeScreen: { flexDirection: 'row', paddingVertical: SPACING.xs },
  sidePanel: { width: SIDE_PANEL_WIDTH, paddingTop: SPACING.xs },
  title: { flexGrow: 1, flexBasis: SIDE_PANEL_WIDTH },
  chartArea: { flex: 1 },
});
