import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { t } from '../../i18n';

const TILES = [
  { tab: 'Patients', icon: 'pregnant-woman', tone: 'primary' },
  { tab: 'Schedule', icon: 'event', tone: 'green' },
  { tab: 'Consultations', icon: 'monitor-heart', tone: 'accent' },
];

function Tile({ tab, icon, tone }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(tab)}
      style={[styles.tile, { backgroundColor: TONES[tone].color }]}
    >
      <Icon name={icon} color={COLORS.onSolid} />
      <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.tileLabel}>
        {t(`common.tabs.${tab}`)}
      </AppText>
    </Touchable>
  );
}

export function ShortcutsCard() {
  return (
    <Card>
      <Row>
        {TILES.map((tile) => (
          <Tile key={tile.tab} {...tile} />
        ))}
      </Row>
      <Touchable disabled style={styles.report}>
        <Icon name="summarize" tone="neutral" size={SIZES.smallIcon} />
        <AppText variant="secondary">{t('home.cohortReport')}</AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.button,
  },
  tileLabel: { color: COLORS.onSolid },
  report: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: TONES.neutral.background,
  },
});
