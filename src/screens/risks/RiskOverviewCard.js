import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, DividedList } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatGrid } from '../../components/StatGrid';
import { SPACING } from '../../constants/theme';
import { getKspr } from '../../domain/kspr';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { getKsprItemLabel } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';

function KsprSheet({ kspr: { score, band, items }, onClose }) {
  return (
    <BottomSheet title={t('clinical.kspr.score')} onClose={onClose}>
      <Column gap="sm">
        <DividedList>
          {items.map((item) => (
            <ListRow
              key={item.itemCode}
              title={getKsprItemLabel(item)}
              subtitle={t('risks.kspr.item', { itemCode: item.itemCode })}
              trailing={<AppText variant="emphasis">{item.score}</AppText>}
            />
          ))}
          <ListRow
            title={t('risks.kspr.total')}
            subtitle={joinParts(band, t(`clinical.kspr.bands.${band}`))}
            trailing={<AppText variant="measurement">{score}</AppText>}
          />
        </DividedList>
        <AppText variant="caption">{t('risks.kspr.legend')}</AppText>
      </Column>
    </BottomSheet>
  );
}

/** The counts by severity, with the KSPR score and its advice until the pregnancy has ended. */
export function RiskOverviewCard({ episode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { risks } = useAssessment(episode);
  const kspr = getKspr(episode, useClockStore());
  const severityStats = ['red', 'amber'].map((severity) => {
    const value = risks.filter((risk) => risk.severity === severity).length;
    return {
      label: t(`risks.severities.${severity}`),
      value,
      tone: value > 0 ? severity : undefined,
    };
  });
  return (
    <Card>
      <StatGrid
        stats={[...severityStats, { label: t('clinical.kspr.score'), value: kspr?.score }]}
      />
      <AppText variant="secondary">
        {kspr ? t(`clinical.kspr.advice.${kspr.advice}`) : t('risks.kspr.ended')}
      </AppText>
      {kspr && (
        <Button
          variant="text"
          icon="format-list-numbered"
          label={t('risks.kspr.showItems')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.itemsButton}
        />
      )}
      {kspr && isSheetOpen && <KsprSheet kspr={kspr} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the button's padding, which aligns its label with the text above.
  itemsButton: { alignSelf: 'flex-start', margin: -SPACING.md },
});
