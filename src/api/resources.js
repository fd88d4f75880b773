// The data that is read from the server and not synced. `queryKey` identifies a resource in the
// query cache, and `cacheName` selects the bounded cache that keeps it for offline reading.

export const CTG_KEY = ['ctg'];
const CTG_LISTS_KEY = [...CTG_KEY, 'list'];
export const CONSULTATION_LISTS_KEY = ['consultations', 'list'];

export const getCtgResource = (ctgId) => ({
  queryKey: [...CTG_KEY, ctgId],
  url: `/ctg/${ctgId}`,
  cacheName: 'traces',
});

export const CTG_LIST_RESOURCE = {
  queryKey: [...CTG_LISTS_KEY, 'all'],
  url: '/ctg',
  cacheName: 'lists',
};

export const getPregnancyCtgsResource = (pregnancyId) => ({
  queryKey: [...CTG_LISTS_KEY, pregnancyId],
  url: `/ctg?pregnancyId=${pregnancyId}`,
  cacheName: 'lists',
});

export const getConsultationResource = (consultationId) => ({
  queryKey: ['consultations', consultationId],
  url: `/consultations/${consultationId}`,
  cacheName: 'threads',
});

function buildConsultationListResource(name, url) {
  return { queryKey: [...CONSULTATION_LISTS_KEY, name], url, cacheName: 'lists' };
}

export const CONSULTATION_LIST_RESOURCE = buildConsultationListResource('all', '/consultations');

export const QUEUE_RESOURCE = buildConsultationListResource('queue', '/consultations/queue');

export const CLAIMS_RESOURCE = buildConsultationListResource(
  'claims',
  '/consultations?status=claimed&status=answered',
);

export const HISTORY_RESOURCE = buildConsultationListResource(
  'history',
  '/consultations?status=closed&status=withdrawn',
);
