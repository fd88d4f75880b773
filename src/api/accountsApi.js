import { ApiError } from './ApiError';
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

/** Returns the calls for accounts and facilities. Any 5xx rejects as `server_unavailable`. */
export function createAccountsApi(apiClient) {
  async function sendRequest(method, url, data, config) {
    try {
      return await requestJson(apiClient, { method, url, data, ...config });
    } catch (error) {
      const { status } = error;
      throw status >= 500 ? new ApiError({ code: 'server_unavailable', status }) : error;
    }
  }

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
