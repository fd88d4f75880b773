import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme';
import { parseNumber } from '../../domain/parsing';
import { formatNumber } from '../../i18n/format';
import { InputField } from './InputField';

/** Its value is a number, null, or the typed text while that is not a number. */
export function NumberField({ isInteger = false, unit, ...fieldProps }) {
  return (
    <InputField
      unit={unit}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      parseText={(text) => parseNumber(text, { isInteger, unit })}
      formatValue={(value) => (typeof value === 'number' ? formatNumber(value) : value)}
      style={styles.number}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    fontSize: TEXT_STYLES.measurement.fontSize,
    fontVariant: ['tabular-nums'],
    paddingRight: 0,
  },
});
