import { t } from '../../i18n';
import { formatFieldValue, formatMeasurement, getFieldLabel } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';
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

/** Joins the recorded `fields` of `values`, without labels: "Spontan · Rumah sakit". */
export function joinFieldValues(fields, values) {
  const recordedFields = listRecordedFields(fields, values);
  return joinParts(...recordedFields.map((field) => formatFieldValue(field, values[field])));
}

/** "Bayi", or "Bayi 2" among several. */
export function formatNewbornTitle(index, newbornCount) {
  if (newbornCount === 1) return t('labour.newborn.single');
  return t('labour.newborn.numbered', { number: index + 1 });
}

/** "Lahir hidup · Perempuan · 3200 g · APGAR 8/9" */
export function formatNewborn(newborn) {
  const { apgar1, apgar5 } = newborn;
  const hasApgar = apgar1 != null || apgar5 != null;
  const apgar = `APGAR ${formatFieldValue('apgar1', apgar1)}/${formatFieldValue('apgar5', apgar5)}`;
  return joinParts(joinFieldValues(['status', 'sex', 'weightG'], newborn), hasApgar && apgar);
}
