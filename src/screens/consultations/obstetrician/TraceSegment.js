import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { NoDataState } from '../../../components/ServerStates';
import { t } from '../../../i18n';
import { TraceCard } from '../../ctg/chart/TraceCard';
import { ConclusionPanel } from '../../ctg/Conclusion';
import { CtgFiguresCard } from '../../ctg/CtgFigures';
import { formatRecording } from '../../ctg/ctgText';
import { CtgWarningBanners } from '../../ctg/CtgWarnings';
import { FullScreenButton } from '../../ctg/FullScreenButton';
import { useCachedCtg } from '../../ctg/useCachedCtg';
import { StatusChip } from '../StatusChip';

function Trace({ ctgId }) {
  const query = useCachedCtg(ctgId);
  const ctg = query.data;
  if (!ctg) return <NoDataState feature="ctg" query={query} />;
  return (
    <>
      <CtgWarningBanners ctg={ctg} />
      <TraceCard trace={ctg} trailing={<FullScreenButton ctgId={ctgId} tone="primary" />} />
      <CtgFiguresCard
        ctg={ctg}
        note={t('ctg.link.recorded', { recording: formatRecording(ctg) })}
      />
    </>
  );
}

/** The midwife's question above the trace, and above both the answer once it is sent. */
export function TraceSegment({ consultation }) {
  const { conclusion, advice, midwife } = consultation;
  return (
    <>
      {conclusion && (
        <Card
          title={t('consultations.review.answer')}
          trailing={<StatusChip status={consultation.status} />}
        >
          <ConclusionPanel conclusion={conclusion} advice={advice} />
        </Card>
      )}
      <Card>
        <Column gap="xs">
          <AppText variant="caption">
            {t('consultations.review.question', { name: midwife.name })}
          </AppText>
          <AppText selectable>{consultation.question}</AppText>
        </Column>
      </Card>
      <Trace ctgId={consultation.ctgId} />
    </>
  );
}
