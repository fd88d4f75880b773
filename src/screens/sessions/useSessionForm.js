import { useState } from 'react';
import { z } from 'zod';

import { zRecordUpdate } from '../../api/generated/schemas';
import { toClinicalTime } from '../../domain/calendarDates';
import { findSessionErrors } from '../../domain/validation/sessionRules';
import { createTimeCheck } from '../../domain/validation/timeCheck';
import { useRecordForm } from '../../hooks/useRecordForm';
import { getPlatform } from '../../services/platform';
import { showSnackbar } from '../../store/feedbackStore';
import { saveChanges } from '../../store/recordsStore';
import {
  buildSessionCreation,
  buildSessionUpdate,
  findReasonErrors,
  readValidationClock,
} from '../../store/sessionChanges';
import { findStaleTimeErrors } from './form/ClinicalTimeField';

/** Returns the schema of a session form with the fields `shape`. */
export function createFormSchema(shape) {
  return z.object({
    ...shape,
    reason: zRecordUpdate.shape.reason,
    isDateConfirmed: z.boolean().nullish(),
  });
}

function findConfirmationErrors({ isDateConfirmed }, { serverDate }) {
  const isMissing = serverDate && !isDateConfirmed;
  return isMissing ? [{ field: 'isDateConfirmed', code: 'date_not_confirmed' }] : [];
}

/**
 * A useRecordForm that creates a session of `episode`, or updates `session`.
 *
 * - `schema` comes from `createFormSchema`, and `normalizeValues(values)` runs before it.
 * - `createDefaultValues(currentTime)` returns the initial values. If they propose `currentTime`,
 *   `timeValidityMinutes` is how long it can be saved without a confirmation.
 * - `applyValues(values, session)` returns the session's top-level fields to store.
 * - `findErrors(values, context)` replaces the rules of `findSessionErrors`, whose context it gets.
 * - `getBaseSession(snapshot)` returns what an update is relative to. The default, the session as
 *   the form opened it, undoes no concurrent edit.
 * - `onSaved(sessionId)` leaves the screen.
 */
export function useSessionForm({
  draftKey,
  episode,
  session,
  visitId,
  schema,
  timeValidityMinutes,
  createDefaultValues,
  normalizeValues,
  applyValues,
  findErrors = (values, context) =>
    findSessionErrors({ ...session, ...applyValues(values, session) }, context),
  getBaseSession = (snapshot) => snapshot.openedSession,
  syncErrors = session?.syncErrors,
  savedMessage,
  onSaved,
}) {
  const [defaultValues] = useState(() => ({
    ...createDefaultValues(toClinicalTime(new Date())),
    timeCheck: timeValidityMinutes ? createTimeCheck(new Date(), timeValidityMinutes) : null,
  }));

  function buildUpdate(values, snapshot) {
    const baseSession = getBaseSession(snapshot);
    return {
      session: { ...baseSession, syncErrors: session.syncErrors },
      content: applyValues(values, baseSession),
      reason: values.reason,
    };
  }

  function findAllErrors(values, snapshot) {
    const clock = readValidationClock();
    const formErrors = session
      ? findReasonErrors(buildUpdate(values, snapshot))
      : findConfirmationErrors(values, clock);
    return [
      ...findErrors(values, { episode, ...clock }),
      ...formErrors,
      ...findStaleTimeErrors(values),
    ];
  }

  function buildChanges(values, snapshot) {
    if (session) return buildSessionUpdate(episode, buildUpdate(values, snapshot));
    const content = applyValues(values, null);
    return buildSessionCreation(episode, { id: snapshot.id, content, visitId });
  }

  return useRecordForm({
    draftKey,
    createSnapshot: () => ({
      id: session?.id ?? getPlatform().crypto.createId(),
      openedSession: session,
    }),
    schema,
    defaultValues,
    buildContent: normalizeValues,
    findErrors: findAllErrors,
    syncErrors,
    async onSave(values, snapshot) {
      await saveChanges(buildChanges(values, snapshot));
      showSnackbar(savedMessage);
      onSaved(snapshot.id);
    },
  });
}
