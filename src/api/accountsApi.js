import { requestJson } from './requestJson';

const CODE_URL_BY_PURPOSE = {
  signIn: '/auth/code',
  registration: '/auth/register',
  passwordReset: '/auth/password-reset',
};

export const PATIENT_DIRECTORY_KEY = ['patientDirectory'];

export const INVITATIONS_RESOURCE = {
  queryKey: ['invitations'],
  url: '/invitations',
  cacheName: 'lists',
};

/** Returns the calls for accounts and facilities. */
export function createAccountsApi(apiClient) {
  const sendRequest = (method, url, data, config) =>
    requestJson(apiClient, { method, url, data, ...config });

  return {
    requestCode: (purpose, body) => sendRequest('post', CODE_URL_BY_PURPOSE[purpose], body),
    verifyCode: (body) => sendRequest('post', '/auth/verify', body),
    verifyPassword: (body) => sendRequest('post', '/auth/login', body),
    resetPassword: (body) => sendRequest('post', '/auth/password-reset/confirm', body),
    changePassword: (body) => sendRequest('post', '/me/password', body),
    updateProfile: (body) => sendRequest('patch', '/me', body),
    updateFacility: (body) => sendRequest('put', '/facility', body),
    removeMember: (memberId, params) =>
      sendRequest('delete', `/facility/members/${memberId}`, undefined, { params }),
    createInvitation: (body) => sendRequest('post', '/invitations', body),
    revokeInvitation: (invitationId) => sendRequest('delete', `/invitations/${invitationId}`),
    acceptInvitation: (body) => sendRequest('post', '/invitations/accept', body),
    searchPatients: (body, signal) => sendRequest('post', '/patients/search', body, { signal }),
    updatePatientOwner: (patientId, body) =>
      sendRequest('put', `/patients/${patientId}/owner`, body),
  };
}
