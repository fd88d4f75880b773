import { findSessionErrors, findVoidingErrors } from '../../domain/validation/sessionRules';
import { t } from '../../i18n';
import { getSessionParams } from './withRecords';

/** A restored session is checked as a new one, because the rules skipped it while it was voided. */
function findRestorationErrors(session, { episode, ...clock }) {
  const sessions = episode.sessions.filter(({ id }) => id !== session.id);
  return findSessionErrors(session, { episode: { ...episode, sessions }, ...clock });
}

/**
 * The amendments whose only input is their reason. `buildContent(session, observationId)` returns
 * the fields to store, and `findErrors(correctedSession, context)` the rules that they violate.
 */
export const CORRECTIONS = {
  voidSession: {
    icon: 'block',
    tone: 'red',
    reasonCodes: ['wrongPatient', 'enteredTwice'],
    buildContent: () => ({ voided: true }),
    findErrors: findVoidingErrors,
  },
  restoreSession: {
    icon: 'restore',
    reasonCodes: ['pressedByMistake'],
    buildContent: () => ({ voided: false }),
    findErrors: findRestorationErrors,
  },
  removeObservation: {
    icon: 'delete-outline',
    tone: 'red',
    reasonCodes: ['wrongPatient', 'enteredTwice'],
    buildContent: ({ fields }, observationId) => ({
      fields: {
        ...fields,
        observations: fields.observations?.filter(({ id }) => id !== observationId),
      },
    }),
    findErrors: findSessionErrors,
    returnsToLabour: true,
  },
  removeDelivery: {
    icon: 'delete-outline',
    tone: 'red',
    reasonCodes: ['wrongPatient', 'pressedByMistake'],
    buildContent: ({ fields: { observations, disposition } }) => ({
      fields: { observations, disposition },
    }),
    findErrors: findSessionErrors,
    returnsToLabour: true,
  },
  resumeLabour: {
    icon: 'play-arrow',
    reasonCodes: ['referralCancelled', 'pressedByMistake'],
    buildContent: ({ fields }) => ({ fields: { ...fields, disposition: null } }),
    findErrors: findSessionErrors,
    returnsToLabour: true,
  },
};

/** Returns the overflow menu action that opens `params.correction` for `session`. */
export function buildCorrectionAction(navigation, session, params) {
  const { icon, tone } = CORRECTIONS[params.correction];
  return {
    icon,
    tone,
    title: t(`sessions.corrections.${params.correction}.title`),
    onPress: () =>
      navigation.navigate('SessionCorrection', { ...getSessionParams(session), ...params }),
  };
}
