import { isUnderCare } from '../../domain/agenda';
import { isEarlier } from '../../domain/calendarDates';
import { getPregnancyStatus } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { requestConfirmation } from '../../store/feedbackStore';
import { saveWithFeedback } from '../../store/saveWithFeedback';
import { readTimeFollowing } from '../../store/sessionChanges';
import { buildCorrectionAction } from '../sessions/corrections';
import { getSessionParams } from '../sessions/withRecords';
import { isLabourOngoing } from './labourState';

const DISPOSITION_ICONS = { referred: 'local-hospital', not_in_labour: 'home' };

function fillFields(session, fields, message) {
  const content = { fields: { ...session.fields, ...fields } };
  return saveWithFeedback([{ record: session, content }], message);
}

export function recordPlacentaNow(session) {
  const placentaDeliveredAt = readTimeFollowing(session.fields.deliveredAt);
  return fillFields(session, { placentaDeliveredAt }, t('labour.placenta.saved'));
}

function hasOpenLabourReferral(session, { referrals }) {
  return referrals.some(
    ({ referredAt, isRefused, returnedAt }) =>
      !isRefused && !returnedAt && !isEarlier(referredAt, session.date),
  );
}

async function endLabour(disposition, { session, episode, navigation }) {
  const { action, message, saved } = t(`labour.ending.${disposition}`);
  const { pregnancyId } = session;
  if (!(await requestConfirmation({ title: `${action}?`, message, confirmLabel: action }))) return;
  if (!(await fillFields(session, { disposition }, saved))) return;
  navigation.popTo('PatientDetail', { pregnancyId });
  if (disposition === 'referred' && !hasOpenLabourReferral(session, episode)) {
    navigation.navigate('ReferralForm', { pregnancyId });
  }
}

/** Returns the overflow menu actions of the Labour screen. */
export function listLabourActions({ session, episode, navigation }) {
  const params = getSessionParams(session);
  const endingActions = Object.entries(DISPOSITION_ICONS).map(([disposition, icon]) => ({
    icon,
    tone: 'amber',
    title: t(`labour.ending.${disposition}.action`),
    onPress: () => endLabour(disposition, { session, episode, navigation }),
  }));
  const canResume =
    session.fields.disposition &&
    isUnderCare(episode) &&
    getPregnancyStatus(episode) === 'pregnant';
  return [
    {
      icon: 'history',
      title: t('labour.details'),
      onPress: () => navigation.navigate('SessionDetail', params),
    },
    {
      icon: 'edit',
      title: t('labour.admission.amend'),
      onPress: () => navigation.navigate('AdmissionForm', params),
    },
    ...(isLabourOngoing(session, episode) ? endingActions : []),
    canResume && buildCorrectionAction(navigation, session, { correction: 'resumeLabour' }),
    buildCorrectionAction(navigation, session, { correction: 'voidSession' }),
  ];
}
