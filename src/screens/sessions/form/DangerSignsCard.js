import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Field, useField } from '../../../components/form/Field';
import { OptionButton } from '../../../components/form/OptionField';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { formatValueWithoutUnit } from '../../../i18n/clinicalText';
import { FindingBanners } from './FindingBanners';
import { formatPrevious } from './MeasurementField';
import { useReadingField } from './ReadingProvider';

/** Its value is the list of signs, `[]` for "none found", or null for "not asked". */
export function DangerSignsCard() {
  const { name, label, schema, previous } = useReadingField('dangerSigns');
  const { value, setValue, error } = useField(name);
  const signs = schema.element.options;
  const isNoneFound = value?.length === 0;
  const isSelected = (sign) => value?.includes(sign) ?? false;

  function toggleSign(toggledSign) {
    const selectedSigns = signs.filter((sign) =>
      sign === toggledSign ? !isSelected(sign) : isSelected(sign),
    );
    setValue(selectedSigns.length > 0 ? selectedSigns : null);
  }

  return (
    <Card title={label}>
      <Field name={name} hint={formatPrevious(previous)} error={error}>
        <Row isWrapping role="group" aria-label={label} style={styles.options}>
          <OptionButton
            role="checkbox"
            tone="green"
            label={t('sessions.noDangerSigns')}
            isSelected={isNoneFound}
            style={styles.fullRow}
            onPress={() => setValue(isNoneFound ? null : [])}
          />
          {signs.map((sign) => (
            <OptionButton
              key={sign}
              role="checkbox"
              tone="red"
              label={formatValueWithoutUnit('dangerSigns', sign)}
              isSelected={isSelected(sign)}
              style={styles.halfRow}
              onPress={() => toggleSign(sign)}
            />
          ))}
        </Row>
      </Field>
      <FindingBanners fields={['dangerSigns']} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  fullRow: { flexBasis: '100%' },
  halfRow: { flexBasis: '45%' },
});
