import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/ServerStates';
import { useServerAction } from '../../../hooks/useServerAction';
import { useIsOnline } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { closeConsultation, releaseConsultation } from '../../../store/consultationActions';
import { requestConfirmation, showSnackbar } from '../../../store/feedbackStore';

/** Confirms with the texts of `consultations.<name>`, runs `action` and leaves the screen. */
function useFinalAction(name, action) {
  const navigation = useNavigation();
  return useServerAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`consultations.${name}.title`),
      message: t(`consultations.${name}.message`),
      confirmLabel: t(`consultations.${name}.confirm`),
    });
    if (!isConfirmed) return;
    await action();
    showSnackbar(t(`consultations.${name}.done`));
    if (navigation.isFocused()) navigation.goBack();
  });
}

export function ReleaseMenu({ consultationId }) {
  const release = useFinalAction('release', () => releaseConsultation(consultationId));
  const title = t('consultations.release.action');
  return <OverflowMenu actions={[{ icon: 'undo', title, onPress: release.runAction }]} />;
}

export function CloseButton({ consultationId }) {
  const isOnline = useIsOnline();
  const closing = useFinalAction('close', () => closeConsultation(consultationId));
  return (
    <>
      <OfflineBanner message={t('consultations.close.offline')} />
      <Button
        icon="lock-outline"
        label={t('consultations.close.action')}
        isDisabled={!isOnline}
        isLoading={closing.isRunning}
        onPress={closing.runAction}
      />
    </>
  );
}

export function AnswerButton({ consultationId }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="edit"
      label={t('consultations.answer.title')}
      onPress={() => navigation.navigate('ConsultationAnswer', { consultationId })}
    />
  );
}
