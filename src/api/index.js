export { ApiError, replaceErrorCode } from './ApiError';
export { createPublicClient, createUserClient } from './clients';
