import { AppText } from '../../components/AppText';
import { t } from '../../i18n';
import { formatFieldValue, formatMeasurement, joinFieldValues } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';
import { BirthSummary } from './BirthSummary';
import { getKnownStage } from './labourState';
import { LatestValues } from './LatestValues';
import { useLabourFindings } from './useLabourFindings';

function formatLabourState(session) {
  const { disposition } = session.fields;
  if (disposition) return formatFieldValue('disposition', disposition);
  const stage = getKnownStage(session);
  return t(stage ? `clinical.labourStages.${stage}` : 'labour.noDilation');
}

/** The body of an INC session's card: the birth, or else the latest values and the stage. */
export function LabourSummary({ session, episode }) {
  const findings = useLabourFindings(session, episode);
  const { deliveredAt, newborns } = session.fields;
  if (deliveredAt) {
    const title = joinParts(
      formatMeasurement({ field: 'deliveredAt', value: deliveredAt }),
      joinFieldValues(['deliveryMode'], session.fields),
    );
    return <BirthSummary title={title} newborns={newborns} />;
  }
  return (
    <>
      <LatestValues session={session} findings={findings} />
      <AppText variant="label">{formatLabourState(session)}</AppText>
    </>
  );
}
