import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, DividedList, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING, TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';

/** A card with the first rows of a list of `totalCount`, and with `onShowAll` a link to it. */
export function SectionCard({ title, totalCount, isUrgent, onShowAll, children }) {
  const linkLabel = totalCount > 1 ? t('home.allCount', { total: totalCount }) : t('home.all');
  return (
    <Card role="region" aria-label={title} style={[styles.card, isUrgent && styles.urgentCard]}>
      <Row style={styles.header}>
        {isUrgent && <Icon name="emergency" tone="red" />}
        <AppText
          variant="heading"
          tone={isUrgent ? 'red' : undefined}
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {onShowAll && (
          <Touchable
            aria-label={joinParts(linkLabel, title)}
            onPress={onShowAll}
            style={styles.link}
          >
            <AppText variant="label" tone="primary">
              {linkLabel}
            </AppText>
          </Touchable>
        )}
      </Row>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** Puts a call button beside a pressable row, when `patient` has a phone number. */
export function CallableRow({ patient, children }) {
  return (
    <Row>
      <Column isExpanded>{children}</Column>
      {patient.phone && <CallButton name={patient.name} phone={patient.phone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  urgentCard: { borderWidth: 1.5, borderColor: TONES.red.color },
  header: { minHeight: SIZES.touchTarget },
  title: { flex: 1 },
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
