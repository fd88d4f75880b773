import { formatConflictValue } from './syncText';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { boxStyles, Field, useField } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SPACING, TONES } from '../../constants/theme';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatDateTime, joinParts } from '../../i18n/format';
import { getMemberName } from '../../store/members';

/** Both values of one `conflict`, each with its author and time. The value is 'local' or 'server'. */
export function ConflictField({ conflict, savedAt }) {
  const { value: choice, setValue, error } = useField(conflict.key);
  const [isMasked, setIsMasked] = useState(SENSITIVE_FIELDS.includes(conflict.name));
  const label = getFieldLabel(conflict.name);
  const sides = [
    { side: 'local', value: conflict.localValue, author: t('sync.thisPhone'), time: savedAt },
    {
      side: 'server',
      value: conflict.serverValue,
      author: getMemberName(conflict.updatedBy),
      time: conflict.updatedAt,
    },
  ];

  return (
    <Card title={label}>
      <Field
        name={conflict.key}
        error={error}
        errorMessages={{ required: t('sync.conflict.required') }}
      >
        {isMasked ? (
          <Button
            variant="outline"
            icon="visibility"
            label={t('sync.conflict.reveal')}
            onPress={() => setIsMasked(false)}
          />
        ) : (
          <Column gap="sm" role="radiogroup" aria-label={label}>
            {sides.map(({ side, value, author, time }) => (
              <Column
                key={side}
                style={[boxStyles.box, styles.side, side === choice && styles.selectedSide]}
              >
                <ListRow
                  role="radio"
                  aria-checked={side === choice}
                  leading={
                    <Icon
                      name={side === choice ? 'radio-button-checked' : 'radio-button-unchecked'}
                      tone="primary"
                    />
                  }
                  title={formatConflictValue(conflict.name, value)}
                  subtitle={joinParts(author, formatDateTime(time))}
                  trailing={null}
                  onPress={() => setValue(side)}
                />
              </Column>
            ))}
          </Column>
        )}
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { flexDirection: 'column', alignItems: 'stretch', paddingHorizontal: SPACING.md },
  selectedSide: { borderColor: TONES.primary.color, backgroundColor: TONES.primary.background },
});
