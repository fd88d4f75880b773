import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, OverflowMenu } from '../../../components/BottomSheet';
import { isUnderCare } from '../../../domain/agenda';
import { getPregnancyEnd } from '../../../domain/pregnancyStatus';
import { canStartNextPregnancy } from '../../../domain/registration';
import { usePatientEpisodes } from '../../../hooks/useEpisodes';
import { t } from '../../../i18n';
import { formatFieldValue, formatGpa, formatMeasurement } from '../../../i18n/clinicalText';
import { formatDate, joinParts } from '../../../i18n/format';
import { useClockStore } from '../../../store/clockStore';
import { archivePatient, reopenPregnancy, restorePatient } from '../patientActions';
import { useIsOwner } from '../useIsOwner';

function EarlierPregnanciesSheet({ episodes, onClose }) {
  const navigation = useNavigation();
  const timeZone = useClockStore((clock) => clock.timeZone);
  const actions = episodes.map((episode) => {
    const { pregnancy } = episode;
    const end = getPregnancyEnd(episode, timeZone);
    return {
      icon: 'history',
      title: end
        ? joinParts(formatFieldValue('type', end.type), formatDate(end.endedOn))
        : formatMeasurement({ field: 'registeredOn', value: pregnancy.registeredOn }),
      subtitle: joinParts(
        formatGpa(pregnancy),
        pregnancy.closureReason && formatFieldValue('closureReason', pregnancy.closureReason),
      ),
      onPress: () => navigation.push('PatientDetail', { pregnancyId: pregnancy.id }),
    };
  });
  return (
    <ActionSheet
      title={t('patients.actions.earlierPregnancies')}
      actions={actions}
      onClose={onClose}
    />
  );
}

function buildAction(name, icon, onPress) {
  return { title: t(`patients.actions.${name}`), icon, onPress };
}

function useArchiveAction(episode) {
  const navigation = useNavigation();
  const { patient } = episode;

  async function handleArchive() {
    if (await archivePatient(episode)) navigation.goBack();
  }

  const action = patient.archived
    ? buildAction('restore', 'unarchive', () => restorePatient(patient))
    : buildAction('archive', 'archive', handleArchive);
  const refusal = {
    disabled: true,
    icon: 'lock',
    tone: 'neutral',
    subtitle: t('errors.owner_only'),
  };
  return useIsOwner(patient) ? action : { ...action, ...refusal };
}

export function PatientMenu({ episode, assessment, isCurrent }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { patient, pregnancy } = episode;
  const otherEpisodes = usePatientEpisodes(patient.id).filter((other) => other !== episode);
  const archiveAction = useArchiveAction(episode);
  const isOpen = isUnderCare(episode);
  const canReopen = isCurrent && !patient.archived && Boolean(pregnancy.closedOn);

  function buildLink(name, icon, routeName, params = { pregnancyId: pregnancy.id }) {
    return buildAction(name, icon, () => navigation.navigate(routeName, params));
  }

  const actions = [
    buildLink('edit', 'edit', 'PatientForm'),
    isOpen && buildLink('refer', 'local-hospital', 'ReferralForm'),
    isOpen && !assessment.endedOn && buildLink('recordOutcome', 'flag', 'OutcomeForm'),
    isOpen && pregnancy.outcome && buildLink('editOutcome', 'flag', 'OutcomeForm'),
    isOpen && buildLink('close', 'task-alt', 'ClosePregnancy'),
    canReopen && buildAction('reopen', 'replay', () => reopenPregnancy(pregnancy)),
    isCurrent &&
      canStartNextPregnancy(episode) &&
      buildLink('newPregnancy', 'add', 'PatientForm', { patientId: patient.id }),
    isCurrent &&
      otherEpisodes.length > 0 &&
      buildAction('earlierPregnancies', 'history', () => setIsSheetOpen(true)),
    isCurrent && archiveAction,
  ];
  return (
    <>
      <OverflowMenu actions={actions} />
      {isSheetOpen && (
        <EarlierPregnanciesSheet episodes={otherEpisodes} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
