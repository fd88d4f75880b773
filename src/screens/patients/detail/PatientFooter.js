import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { findOpenLabour } from '../../../domain/pregnancyStatus';
import { t } from '../../../i18n';
import { NewSessionSheet } from '../../sessions/NewSessionSheet';
import { RestoreButton } from '../RestoreButton';
import { useIsOwner } from '../useIsOwner';

function CareButtons({ episode }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pregnancyId = episode.pregnancy.id;
  const labour = !episode.pregnancy.outcome && findOpenLabour(episode.sessions);
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon="event"
          label={t('patients.actions.schedule')}
          onPress={() => navigation.navigate('VisitForm', { pregnancyId })}
        />
        {labour ? (
          <Button
            icon="timer"
            label={t('patients.actions.continueLabour')}
            onPress={() => navigation.navigate('Labour', { pregnancyId, sessionId: labour.id })}
          />
        ) : (
          <Button
            icon="add"
            label={t('sessions.newSession')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ButtonRow>
      {isSheetOpen && <NewSessionSheet episode={episode} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PatientFooter({ episode }) {
  const navigation = useNavigation();
  const { patient, pregnancy } = episode;
  const isOwner = useIsOwner(patient);

  if (patient.archived && isOwner) return <RestoreButton patient={patient} />;
  if (patient.archived) {
    return (
      <AppText variant="secondary" isCentered>
        {t('errors.owner_only')}
      </AppText>
    );
  }
  if (!pregnancy.closedOn) return <CareButtons episode={episode} />;
  return (
    <Button
      icon="add"
      label={t('patients.actions.newPregnancy')}
      onPress={() => navigation.navigate('PatientForm', { patientId: patient.id })}
    />
  );
}
