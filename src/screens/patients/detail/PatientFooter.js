import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { SIZES } from '../../../constants/theme';
import { findOpenLabour } from '../../../domain/pregnancyStatus';
import { t } from '../../../i18n';
import { NewSessionSheet } from '../../sessions/NewSessionSheet';
import { getSessionParams } from '../../sessions/withRecords';
import { RestoreButton } from '../RestoreButton';
import { useIsOwner } from '../useIsOwner';

function SessionButton({ episode }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labour = !episode.pregnancy.outcome && findOpenLabour(episode.sessions);
  if (labour) {
    return (
      <Button
        icon="timer"
        label={t('patients.actions.continueLabour')}
        onPress={() => navigation.navigate('Labour', getSessionParams(labour))}
      />
    );
  }
  return (
    <>
      <Button icon="add" label={t('sessions.newSession')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <NewSessionSheet episode={episode} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** When large text wraps the two buttons, Schedule becomes an icon so that the footer stays low. */
function CareButtons({ episode }) {
  const navigation = useNavigation();
  const [isCompact, setIsCompact] = useState(false);
  const ScheduleButton = isCompact ? IconButton : Button;

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 2 * SIZES.touchTarget) setIsCompact(true);
  }

  return (
    <Row isWrapping={!isCompact} onLayout={handleLayout}>
      <ScheduleButton
        variant="outline"
        tone="primary"
        icon="event"
        label={t('patients.actions.schedule')}
        onPress={() => navigation.navigate('VisitForm', { pregnancyId: episode.pregnancy.id })}
      />
      <View style={styles.primaryCell}>
        <SessionButton episode={episode} />
      </View>
    </Row>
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

const styles = StyleSheet.create({
  primaryCell: { flexGrow: 1, flexShrink: 1 },
});
