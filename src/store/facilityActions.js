import { INVITATIONS_RESOURCE, PATIENT_DIRECTORY_KEY } from '../api/accountsApi';
import { getAccountsApi, replaceSignIn } from './accountActions';
import { refreshAccount, setAccount, useAuthStore } from './authStore';
import { refreshQueries } from './queryClient';
import { syncNow } from './syncStore';

const refreshInvitations = () => refreshQueries(INVITATIONS_RESOURCE.queryKey);

/** Never rejects: without a connection the stored members and invitations stay. */
export const refreshMembers = () => Promise.allSettled([refreshAccount(), refreshInvitations()]);

export async function updateFacility(details) {
  const { account } = useAuthStore.getState();
  await setAccount({ ...account, facility: await getAccountsApi().updateFacility(details) });
}

/** For a former member, it only transfers the patients that she still owns. */
export async function removeMember(memberId, successorId) {
  const { account } = useAuthStore.getState();
  const members = await getAccountsApi().removeMember(memberId, { successorId });
  await setAccount({ ...account, members });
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
  // A 404 means that the invitee has just joined, so the members change as well.
  await getAccountsApi().revokeInvitation(invitationId).finally(refreshMembers);
}

/** Moves the midwife to the inviting facility, and returns that facility. */
export async function acceptInvitation(acceptance) {
  const response = await getAccountsApi().acceptInvitation(acceptance);
  await replaceSignIn(response);
  return response.account.facility;
}

export async function transferPatient(patientId, ownerId) {
  await getAccountsApi().updatePatientOwner(patientId, { ownerId });
  await refreshQueries(PATIENT_DIRECTORY_KEY);
}
