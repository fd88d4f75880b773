import { CONSULTATION_LISTS_KEY, CTG_KEY, getConsultationResource } from '../api/resources';
import { getPlatform } from '../services/platform';
import { connectRealtime } from '../services/realtime';
import { getAccessToken } from './authStore';
import { refreshQueries } from './queryClient';
import { syncNow } from './syncStore';

/** A request locks the trace's link, and a withdrawal removes it. */
const LINK_EVENTS = ['consult:new', 'consult:closed'];
/** An answer and a withdrawal change the patient's `ctgConclusion` record. */
const RECORD_EVENTS = ['consult:answered', 'consult:closed'];

export function refreshConsultation(consultationId) {
  refreshQueries(getConsultationResource(consultationId).queryKey);
  refreshQueries(CONSULTATION_LISTS_KEY);
}

function handleEvent(eventName, { consultationId }) {
  refreshConsultation(consultationId);
  if (LINK_EVENTS.includes(eventName)) refreshQueries(CTG_KEY);
  if (RECORD_EVENTS.includes(eventName)) syncNow();
}

/** Refetches what each realtime event changes. Returns the function that stops it. */
export function startLiveUpdates() {
  return connectRealtime({
    apiUrl: getPlatform().apiUrl,
    getAccessToken,
    // The server does not replay the events that were missed.
    onConnect: () => refreshQueries(),
    onEvent: handleEvent,
  });
}
