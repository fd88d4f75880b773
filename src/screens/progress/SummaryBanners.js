import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { t } from '../../i18n';
import { formatShortDate } from '../../i18n/format';
import { formatTrendFinding } from '../../i18n/progressText';
import { getVerdictTone } from '../../services/charts/trendPlot';
import { PromptBanner } from '../patients/detail/PatientBanners';

function TrendBanner({ trends, assessment }) {
  const abnormalTrends = trends.filter(({ latest }) => latest?.severity);
  if (abnormalTrends.length > 0) {
    const tone = abnormalTrends.some(({ latest }) => latest.severity === 'red') ? 'red' : 'amber';
    const message = abnormalTrends.map(formatTrendFinding).join(', ');
    return <Banner tone={tone} title={t('progress.summary.attention')} message={message} />;
  }
  const normalDates = trends
    .filter(({ latest }) => latest && getVerdictTone(latest) === 'green')
    .map(({ latest }) => latest.date);
  // Green would read as reassurance beside a finding that has no chart, such as urine protein.
  if (assessment.isHighRisk || assessment.alerts.length > 0 || normalDates.length === 0)
    return null;
  const message = t('progress.summary.measuredOn', {
    date: formatShortDate(normalDates.sort().pop()),
  });
  return <Banner tone="green" title={t('progress.summary.normal')} message={`\n${message}`} />;
}

function listDueNames({ contacts, careItems, postnatal }) {
  const isDue = ({ status }) => status === 'due';
  if (postnatal) return postnatal.kfItems.filter(isDue).map(({ code }) => code);
  return [
    ...contacts.trimesters
      .filter(isDue)
      .map(({ requiredCount, creditedCount }) =>
        t('progress.summary.contacts', { count: requiredCount - creditedCount }),
      ),
    ...careItems.filter(isDue).map(({ code }) => t(`progress.summary.items.${code}`)),
  ];
}

/** The conclusion of the whole screen: the latest verdicts and the care that is due. */
export function SummaryBanners({ pregnancyId, assessment, progress }) {
  const dueNames = listDueNames(progress);
  return (
    <Column gap="xs">
      <PromptBanner pregnancyId={pregnancyId} assessment={assessment} />
      <TrendBanner trends={(progress.postnatal ?? progress).trends} assessment={assessment} />
      {dueNames.length > 0 && (
        <Banner icon="checklist" title={t('progress.summary.due')} message={dueNames.join(', ')} />
      )}
    </Column>
  );
}
