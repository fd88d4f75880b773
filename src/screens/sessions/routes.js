import { SessionFormScreen } from './SessionFormScreen';
import { withRecords } from './withRecords';

export const SESSION_ROUTES = {
  SessionForm: withRecords(SessionFormScreen),
};
