import { replaceErrorCode } from '../api';
import { CTG_KEY, getCtgResource } from '../api/resources';
import { refreshQueries } from './queryClient';
import { updateResource } from './serverResources';
import { syncNow } from './syncStore';

/** The general messages of these codes describe a form's field, not a link. */
const LINK_ERROR_CODES = {
  not_found: 'pregnancy_not_synced',
  before_pregnancy: 'ctg_before_pregnancy',
  after_delivery: 'ctg_after_pregnancy',
};

function updateLink(ctgId, pregnancyId) {
  const resource = getCtgResource(ctgId);
  const config = { method: 'patch', url: resource.url, data: { pregnancyId } };
  return updateResource(resource, config).finally(() => {
    refreshQueries(CTG_KEY);
  });
}

/** Links the trace to `episode`, which is synced first if it is pending. Returns the trace. */
export async function linkCtg(ctgId, episode) {
  if (episode.isPending) await syncNow();
  try {
    return await updateLink(ctgId, episode.pregnancy.id);
  } catch (error) {
    throw replaceErrorCode(error, LINK_ERROR_CODES);
  }
}

export const unlinkCtg = (ctgId) => updateLink(ctgId, null);
