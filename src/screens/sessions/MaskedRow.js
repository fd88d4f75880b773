import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DetailRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../constants/theme';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';

/** Shows the row `children`, but only after a tap if `field` is a screening result. */
export function MaskedRow({ field, children }) {
  const [isVisible, setIsVisible] = useState(false);
  if (!SENSITIVE_FIELDS.includes(field)) return children;
  return (
    <Touchable
      aria-expanded={isVisible}
      style={styles.row}
      onPress={() => setIsVisible(!isVisible)}
    >
      {isVisible ? (
        children
      ) : (
        <DetailRow
          label={getFieldLabel(field)}
          value={t('sessions.screening.show')}
          tone="primary"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
