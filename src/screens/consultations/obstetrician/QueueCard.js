import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { TONE_ICONS } from '../../../constants/theme';
import { isAnswerOverdue } from '../../../domain/consultations';
import { useServerAction } from '../../../hooks/useServerAction';
import { useIsOnline } from '../../../hooks/useServerData';
import { useWaitingMinutes } from '../../../hooks/useWaitingMinutes';
import { t } from '../../../i18n';
import { formatGestationalAge } from '../../../i18n/format';
import { claimConsultation } from '../../../store/consultationActions';
import { CtgFigureGrid } from '../../ctg/CtgFigures';
import { formatRecording } from '../../ctg/ctgText';
import { CtgWarningChips } from '../../ctg/CtgWarnings';
import { formatWaitingTime } from '../consultationText';

/** A request before it is claimed, when it has no name and no question. */
export function QueueCard({ item }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const claiming = useServerAction(async (consultationId) => {
    await claimConsultation(consultationId);
    navigation.navigate('Consultation', { consultationId });
  });
  const waitingMinutes = useWaitingMinutes(item);
  const isTakeover = item.status === 'claimed';
  return (
    <Card testID={`queue-${item.id}`}>
      <Column>
        <AppText variant="heading">{formatGestationalAge(item.gaDays)}</AppText>
        <AppText variant="secondary">
          {t('ctg.link.recorded', { recording: formatRecording(item.ctg) })}
        </AppText>
      </Column>
      <Row gap="xs" isWrapping>
        <Chip
          tone={isAnswerOverdue(item, waitingMinutes) ? 'amber' : 'neutral'}
          icon="schedule"
          label={formatWaitingTime(waitingMinutes)}
        />
        {item.isInLabour && <Chip tone="accent" label={t('consultations.inbox.inLabour')} />}
        {item.isHighRisk && (
          <Chip tone="red" icon={TONE_ICONS.red} label={t('consultations.inbox.highRisk')} />
        )}
        <CtgWarningChips ctg={item.ctg} />
      </Row>
      <Column gap="xs">
        <AppText variant="caption">{t('ctg.figures.title')}</AppText>
        <CtgFigureGrid ctg={item.ctg} />
      </Column>
      {isTakeover && <AppText variant="secondary">{t('consultations.inbox.idleClaim')}</AppText>}
      <Button
        label={t(isTakeover ? 'consultations.inbox.takeOver' : 'consultations.inbox.claim')}
        isLoading={claiming.isRunning}
        isDisabled={!isOnline}
        onPress={() => claiming.runAction(item.id)}
      />
    </Card>
  );
}
