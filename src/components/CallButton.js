import { Linking } from 'react-native';

import { t } from '../i18n';
import { formatPhoneNumber } from '../i18n/format';
import { showSnackbar } from '../store/feedbackStore';
import { Button, IconButton } from './Button';

export async function callPhoneNumber(phone) {
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch {
    showSnackbar(t('common.callUnavailable', { phone: formatPhoneNumber(phone) }));
  }
}

/** Opens the dialer with `phone`: a round button, or an outline button with `hasLabel`. */
export function CallButton({ name, phone, hasLabel }) {
  const handlePress = () => callPhoneNumber(phone);
  const label = t('common.callPatient', { name });
  return hasLabel ? (
    <Button
      variant="outline"
      icon="call"
      label={t('common.call')}
      aria-label={label}
      onPress={handlePress}
    />
  ) : (
    <IconButton icon="call" tone="primary" label={label} onPress={handlePress} />
  );
}
