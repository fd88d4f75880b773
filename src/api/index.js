export { ApiError } from './ApiError';
export { createPublicClient, createUserClient } from './clients';
