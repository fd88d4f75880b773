import { ActivityIndicator } from 'react-native';

import { Background } from '../../components/Background';
import { Logo } from '../../components/Logo';
import { ErrorState } from '../../components/States';
import { TONES } from '../../constants/theme';
import { t } from '../../i18n';

/** Shown while the phone's storage is read, or when reading it failed with `error`. */
export function LaunchScreen({ error, onRetry }) {
  return (
    <Background isCentered>
      <Logo />
      {error ? (
        <ErrorState
          error={error}
          message={t('common.errorState.storageMessage')}
          onRetry={onRetry}
        />
      ) : (
        <ActivityIndicator color={TONES.primary.color} aria-label={t('common.loading')} />
      )}
    </Background>
  );
}
