import { Bar } from 'react-native-progress';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { COLORS, SPACING, TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';

/** Renders nothing unless a download has further pages. */
export function DownloadProgress() {
  const progress = useSyncStore((state) => state.downloadProgress);
  if (!progress) return null;
  return (
    <Card title={t('sync.download.title')}>
      <Bar
        aria-hidden
        animated={false}
        progress={progress.downloadedCount / progress.totalCount}
        width={null}
        height={SPACING.sm}
        borderWidth={0}
        color={COLORS.ring}
        unfilledColor={TONES.primary.background}
      />
      <AppText variant="secondary">{t('sync.download.progress', progress)}</AppText>
    </Card>
  );
}
