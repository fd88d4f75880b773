import { t } from '../i18n';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** Replaces a screen whose record is not in the store, such as a discarded one. */
export function MissingRecordScreen() {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
      />
    </Screen>
  );
}
