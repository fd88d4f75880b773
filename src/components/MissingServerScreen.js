import { t } from '../i18n';
import { Background } from './Background';
import { EmptyState } from './States';

/** Replaces the app in a build without a usable API address, which would otherwise seem offline. */
export function MissingServerScreen() {
  return (
    <Background isCentered>
      <EmptyState
        icon="dns"
        tone="red"
        title={t('common.missingServer.title')}
        message={t('common.missingServer.message')}
      />
    </Background>
  );
}
