import { ConflictScreen } from './ConflictScreen';
import { DuplicateScreen } from './DuplicateScreen';
import { SyncScreen } from './SyncScreen';

export const SYNC_ROUTES = {
  Sync: SyncScreen,
  Conflict: ConflictScreen,
  Duplicate: DuplicateScreen,
};
