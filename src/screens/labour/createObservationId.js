import { getPlatform } from '../../services/platform';

/**
 * Returns a time-ordered UUID (RFC 9562, version 7). Observations sort by `observedAt` and then by
 * id, so those of one minute keep their order of entry on every phone and on the server.
 */
export function createObservationId() {
  const timeDigits = Date.now().toString(16).padStart(12, '0');
  const randomDigits = getPlatform().crypto.createId().slice(15);
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomDigits}`;
}
