import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { isAwaitingAnswer, isUnread } from '../../domain/consultations';
import { useWaitingMinutes } from '../../hooks/useWaitingMinutes';
import { t } from '../../i18n';
import { formatGestationalAge, joinParts } from '../../i18n/format';
import { useAuthStore } from '../../store/authStore';
import { ConclusionChip } from '../ctg/Conclusion';
import { formatInstant } from '../ctg/ctgText';
import { formatWaitingTime } from './consultationText';
import { StatusChip } from './StatusChip';

function UnreadBadge({ count }) {
  return (
    <View role="img" aria-label={t('consultations.unreadCount', { count })} style={styles.badge}>
      <AppText variant="chip" isCentered isBold style={styles.badgeText}>
        {count}
      </AppText>
    </View>
  );
}

export function ConsultationRow({ consultation }) {
  const navigation = useNavigation();
  const userId = useAuthStore((state) => state.account?.user.id);
  const waitingMinutes = useWaitingMinutes(consultation);
  const { patientName, conclusion, unreadCount } = consultation;
  const time = isAwaitingAnswer(consultation)
    ? formatWaitingTime(waitingMinutes)
    : formatInstant(consultation.updatedAt);

  return (
    <ListRow
      leading={<Avatar name={patientName} />}
      title={patientName}
      subtitle={joinParts(formatGestationalAge(consultation.gaDays), time)}
      trailing={isUnread(consultation, userId) ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate('Consultation', { consultationId: consultation.id })}
    >
      <Row gap="xs" isWrapping style={styles.chips}>
        <StatusChip status={consultation.status} />
        {conclusion && <ConclusionChip conclusion={conclusion} />}
      </Row>
    </ListRow>
  );
}

export function ConsultationCard({ consultation }) {
  return (
    <Card isCompact>
      <ConsultationRow consultation={consultation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.xs },
  badge: {
    minWidth: SIZES.icon,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: TONES.accent.color,
  },
  badgeText: { color: COLORS.onSolid },
});
