import { replaceErrorCode } from '../api';
import { INVITATIONS_RESOURCE, PATIENT_DIRECTORY_KEY } from '../api/accountsApi';
import { getAccountsApi, replaceSignIn } from './accountActions';
import { refreshAccount, setAccount, useAuthStore } from './authStore';
import { refreshQueries } from './queryClient';
import { syncNow } from './syncStore';

const refreshInvitations = () => refreshQueries(INVITATIONS_RESOURCE.queryKey);

/** Never rejects: without a connection the stored members and invitations stay. */
export const refreshMembers = () => Promise.allSettled([refreshAccount(), refreshInvitations()]);

const updateAccount = (changes) => setAccount({ ...useAuthStore.getState().account, ...changes });

/** Another manager may have removed the chosen midwife, whom the refreshed members then omit. */
function handleTransferError(error) {
  refreshMembers();
  throw replaceErrorCode(error, { not_found: 'successor_removed' });
}

export async function updateFacility(details) {
  await updateAccount({ facility: await getAccountsApi().updateFacility(details) });
}

/** For a former member, it only transfers the patients that she still owns. */
export async function removeMember(memberId, successorId) {
  const members = await getAccountsApi()
    .removeMember(memberId, { successorId })
    .catch(handleTransferError);
  await updateAccount({ members });
  // The server has changed the patients' owner and revoked the member's invitations.
  refreshQueries();
  syncNow();
}

/** `invitation` is `{ role }` with `email` or `phone`. It replaces one to the same destination. */
export async function sendInvitation(invitation) {
  await getAccountsApi().createInvitation(invitation);
  await refreshInvitations();
}

export async function revokeInvitation(invitationId) {
  try {
    await getAccountsApi().revokeInvitation(invitationId);
  } catch (error) {
    throw replaceErrorCode(error, { not_found: 'invitation_ended' });
  } finally {
    // After a 404 the invitee may have joined, so the members change as well.
    await refreshMembers();
  }
}

/** Moves the midwife to the inviting facility, and returns that facility. */
export async function acceptInvitation(acceptance) {
  const response = await getAccountsApi().acceptInvitation(acceptance);
  await replaceSignIn(response);
  return response.account.facility;
}

export async function transferPatient(patientId, ownerId) {
  await getAccountsApi().updatePatientOwner(patientId, { ownerId }).catch(handleTransferError);
  syncNow();
  await refreshQueries(PATIENT_DIRECTORY_KEY);
}
