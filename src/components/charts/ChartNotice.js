import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

/** Stands where a chart has nothing to draw, and says what will start it. */
export function ChartNotice({ message }) {
  return (
    <Row gap="md" style={styles.notice}>
      <Icon name="show-chart" tone="neutral" />
      <AppText variant="secondary">{message}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.button, backgroundColor: COLORS.inset },
});
