import { useState } from 'react';

import { TextField } from '../../components/form/TextField';
import { listRecentDestinations } from '../../domain/referrals';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { getPatientEpisodes, useRecordsStore } from '../../store/recordsStore';
import { TextChoices } from '../sessions/form/TextChoices';

/** A text field with the facility's earlier destinations as one-tap choices. */
export function DestinationField({ patientId }) {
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
      <TextChoices
        name="destination"
        label={t('progress.referral.recentDestinations')}
        texts={destinations}
      />
    </>
  );
}
