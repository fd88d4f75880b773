import { ReadingStats } from '../sessions/ReadingStats';
import { getLatestValues } from './labourState';

const LABOUR_FIELDS = ['dilationCm', 'fhrBpm', 'contractionCount', 'membranes'];
const FOURTH_STAGE_FIELDS = ['bp', 'pulseBpm', 'uterineTone', 'bloodLossMl'];

export function LatestValues({ session, findings }) {
  const fields = session.fields.deliveredAt ? FOURTH_STAGE_FIELDS : LABOUR_FIELDS;
  return <ReadingStats fields={fields} values={getLatestValues(session)} findings={findings} />;
}
