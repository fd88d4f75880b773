import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Column } from '../../components/Layout';
import { t } from '../../i18n';
import { buildPregnancyRecord } from '../../services/documents/pregnancyRecord';
import { SensitiveDataSwitch, ShareButton } from './SharingControls';

export function ShareRecordSheet({ episode, sharing, onClose }) {
  async function handleShare() {
    if (await sharing.shareDocument((options) => buildPregnancyRecord(episode, options))) onClose();
  }

  return (
    <BottomSheet title={t('documents.record.title')} onClose={onClose}>
      <Column gap="md">
        <AppText variant="secondary">{t('documents.record.description')}</AppText>
        <SensitiveDataSwitch sharing={sharing} />
        <ShareButton sharing={sharing} label={t('documents.sharePdf')} onPress={handleShare} />
      </Column>
    </BottomSheet>
  );
}
