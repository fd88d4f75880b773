import { formatFieldValue, joinFieldValues } from './clinicalText';
import { joinParts } from './format';
import { t } from './index';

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
  const text = joinParts(joinFieldValues(['status', 'sex', 'weightG'], newborn), hasApgar && apgar);
  // No-break spaces keep a value on one line with its name and unit.
  return text.replace('APGAR ', 'APGAR\u00a0').replace(/ g\b/, '\u00a0g');
}
