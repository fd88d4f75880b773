import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useField } from '../../components/form/Field';
import { OptionButton } from '../../components/form/OptionField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { listRecentDestinations } from '../../domain/referrals';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { getPatientEpisodes, useRecordsStore } from '../../store/recordsStore';

/** A text field with the facility's earlier destinations as one-tap choices. */
export function DestinationField({ patientId }) {
  const { value, setValue } = useField('destination');
  const [destinations] = useState(() => {
    const episodes = [
      ...getPatientEpisodes(patientId),
      ...useRecordsStore.getState().currentEpisodes,
    ];
    return listRecentDestinations(episodes, patientId);
  });
  return (
    <>
      <TextField
        name="destination"
        kind="name"
        label={getFieldLabel('destination')}
        placeholder={t('progress.referral.destinationPlaceholder')}
      />
      {destinations.length > 0 && (
        <Row isWrapping role="radiogroup" aria-label={t('progress.referral.recentDestinations')}>
          {destinations.map((destination) => (
            <OptionButton
              key={destination}
              label={destination}
              isSelected={destination === value}
              style={styles.option}
              onPress={() => setValue(destination)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md },
});
