import { replaceErrorCode } from '../api';
import { CTG_KEY, getConsultationResource } from '../api/resources';
import { getPlatform } from '../services/platform';
import { refreshConsultation } from './liveUpdates';
import { refreshQueries } from './queryClient';
import { updateResource } from './serverResources';
import { syncNow } from './syncStore';

/** The thread is refetched after a failure too, because a refusal means that it has changed. */
async function postAction(consultationId, action, data) {
  const resource = getConsultationResource(consultationId);
  try {
    await updateResource(resource, { method: 'post', url: `${resource.url}/${action}`, data });
  } catch (error) {
    throw replaceErrorCode(error, { not_found: 'consultation_unavailable' });
  } finally {
    refreshConsultation(consultationId);
  }
}

/** Returns the consultation. Repeating a `request` with the same `id` creates no second one. */
export async function requestConsultation(request) {
  const config = { method: 'post', url: '/consultations', data: request };
  try {
    return await updateResource(getConsultationResource(request.id), config);
  } catch (error) {
    if (error.code !== 'id_conflict') throw error;
    // The draft's `id` belongs to a request whose response was lost and which was then withdrawn.
    return await requestConsultation({ ...request, id: getPlatform().crypto.createId() });
  } finally {
    refreshConsultation(request.id);
    refreshQueries(CTG_KEY);
  }
}

export async function withdrawConsultation(consultationId) {
  await postAction(consultationId, 'withdraw');
  refreshQueries(CTG_KEY);
  syncNow();
}

/** Repeating a `message` (`{ id, text }`) stores no second one. */
export const sendMessage = (consultationId, message) =>
  postAction(consultationId, 'messages', message);

export const markConsultationRead = (consultationId, sequenceNumber) =>
  postAction(consultationId, 'read', { sequenceNumber });

export const answerConsultation = (consultationId, answer) =>
  postAction(consultationId, 'answer', answer);

export const claimConsultation = (consultationId) => postAction(consultationId, 'claim');

export const releaseConsultation = (consultationId) => postAction(consultationId, 'release');

export const closeConsultation = (consultationId) => postAction(consultationId, 'close');
