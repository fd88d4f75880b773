// `sharing` is the result of useDocumentSharing.
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';

export function SensitiveDataSwitch({ sharing }) {
  return (
    <SwitchRow
      title={t('documents.includeSensitive')}
      subtitle={t('documents.includeSensitiveHint')}
      value={sharing.includesSensitive}
      onChange={sharing.setIncludesSensitive}
    />
  );
}

export function ShareButton({ sharing, label, onPress }) {
  return (
    <>
      {sharing.hasFailed && <Banner tone="red" message={t('documents.failed')} />}
      <Button icon="share" label={label} isLoading={sharing.isSharing} onPress={onPress} />
    </>
  );
}
