import { t } from '../../i18n';
import { formatFieldValue, formatMeasurement, getFieldLabel } from '../../i18n/clinicalText';
import { listRecordedFields } from '../sessions/FieldRows';
import { getDisplayValue } from '../sessions/ReadingStats';

/** In order of importance: the first recorded one is the title of an observation's row. */
const OBSERVATION_FIELDS = [
  'dilationCm',
  'fhrBpm',
  'isFhrNotHeard',
  'secondFetusFhrBpm',
  'contractionCount',
  'contractionDurationSec',
  'descentFifths',
  'membranes',
  'presentation',
  'bp',
  'pulseBpm',
  'temperatureC',
  'uterineTone',
  'bloodLossMl',
  'proteinuria',
  'dangerSigns',
  'drugsGiven',
];

function formatObservationValue(field, value) {
  if (field === 'isFhrNotHeard') return value && getFieldLabel(field);
  if (field === 'drugsGiven') return value;
  // No-break spaces keep a value on one line with its name and unit.
  if (field !== 'dangerSigns') return formatMeasurement({ field, value }).replace(/ /g, '\u00a0');
  return value.length > 0 ? formatFieldValue(field, value) : t('sessions.noDangerSigns');
}

/** ["Pembukaan 7 cm", "DJJ 138/menit"] */
export function listObservationTexts(observation) {
  return listRecordedFields(OBSERVATION_FIELDS, observation)
    .map((field) => formatObservationValue(field, getDisplayValue(observation, field)))
    .filter(Boolean);
}
