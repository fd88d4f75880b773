import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { useServerAction } from '../../hooks/useServerAction';
import { useIsOnline } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { unlinkCtg } from '../../store/ctgActions';
import { showSnackbar } from '../../store/feedbackStore';

function LinkButtons({ ctg }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLinked = ctg.status === 'linked';
  const unlinking = useServerAction(async () => {
    await unlinkCtg(ctg.id);
    showSnackbar(t('ctg.link.removed'));
  });
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t(isLinked ? 'ctg.link.change' : 'ctg.link.title')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('CtgLink', { ctgId: ctg.id })}
      />
      {isLinked && (
        <Button
          variant="outline"
          label={t('ctg.link.remove')}
          isDisabled={!isOnline}
          isLoading={unlinking.isRunning}
          onPress={unlinking.runAction}
        />
      )}
    </ButtonRow>
  );
}

/** The trace's patient and device, with the buttons that change the link until it is sent. */
export function CtgLinkCard({ ctg }) {
  const navigation = useNavigation();
  const { patientName, pregnancyId } = ctg;
  const isSent = ctg.status === 'sent';
  return (
    <Card>
      <Column>
        {pregnancyId ? (
          <ListRow
            leading={<Avatar name={patientName} />}
            title={patientName}
            subtitle={t(isSent ? 'ctg.link.locked' : 'ctg.status.linked')}
            onPress={() => navigation.navigate('PatientDetail', { pregnancyId })}
          />
        ) : (
          <ListRow icon="link-off" tone="amber" title={t('ctg.noPatient')} />
        )}
        <DetailRow label={t('ctg.device')} value={ctg.deviceSerial} />
      </Column>
      {!isSent && <LinkButtons ctg={ctg} />}
    </Card>
  );
}
