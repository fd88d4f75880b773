import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatFieldValue } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';
import { useProgress } from './useProgress';

function formatWeightChange(trends) {
  const gainKg = trends.find(({ code }) => code === 'weightGainKg')?.latest?.values[0].value;
  if (!gainKg) return null;
  const weight = formatFieldValue('weightKg', Math.abs(gainKg));
  return t(gainKg > 0 ? 'progress.link.weightGained' : 'progress.link.weightLost', { weight });
}

function formatOverview({ contacts, trends, postnatal }) {
  if (postnatal) {
    const doneCount = postnatal.kfItems.filter(({ status }) => status === 'done').length;
    return t('progress.link.kfCount', { doneCount, requiredCount: postnatal.kfItems.length });
  }
  const countKey = contacts.trimesters.length > 0 ? 'creditedCount' : 'recordedCount';
  return joinParts(t(`progress.link.${countKey}`, contacts), formatWeightChange(trends));
}

/** The row of Patient Detail that leads to Progress. */
export function ProgressLink({ episode }) {
  const navigation = useNavigation();
  const progress = useProgress(episode);
  return (
    <ListRow
      leading={<Icon name="show-chart" tone="primary" />}
      title={t(progress.postnatal ? 'progress.link.postnatalTitle' : 'progress.link.title')}
      onPress={() => navigation.navigate('Progress', { pregnancyId: episode.pregnancy.id })}
    >
      <AppText variant="caption">{formatOverview(progress)}</AppText>
    </ListRow>
  );
}
