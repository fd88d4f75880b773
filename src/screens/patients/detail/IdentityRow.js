import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { CallButton } from '../../../components/CallButton';
import { Icon } from '../../../components/Icon';
import { Column, DividedList, Row } from '../../../components/Layout';
import { DetailRow, ListRow } from '../../../components/ListRow';
import { getBmi } from '../../../domain/measurements';
import { t } from '../../../i18n';
import { formatFieldValue, formatMeasurement, getFieldLabel } from '../../../i18n/clinicalText';
import { formatPhoneNumber } from '../../../i18n/format';
import { getMemberName } from '../../../store/members';

function IdentitySheet({ episode: { patient, pregnancy }, onClose }) {
  const valuesByField = {
    name: patient.name,
    nik: patient.nik,
    dob: patient.dob,
    phone: patient.phone && formatPhoneNumber(patient.phone),
    husbandName: patient.husbandName,
    address: patient.address,
    bloodType: patient.bloodType,
    heightCm: patient.heightCm,
    prePregnancyWeightKg: pregnancy.prePregnancyWeightKg,
    bmi: getBmi(pregnancy.prePregnancyWeightKg, patient.heightCm),
    lmp: pregnancy.lmp,
    lastBirthDate: pregnancy.lastBirthDate,
    registeredOn: pregnancy.registeredOn,
  };
  return (
    <BottomSheet title={t('patients.detail.identity')} onClose={onClose}>
      <DividedList>
        {Object.entries(valuesByField)
          .filter(([, value]) => value != null)
          .map(([field, value]) => (
            <DetailRow
              key={field}
              label={getFieldLabel(field)}
              value={formatFieldValue(field, value)}
            />
          ))}
        <DetailRow label={t('patients.detail.owner')} value={getMemberName(patient.ownerId)} />
      </DividedList>
    </BottomSheet>
  );
}

/** Opens the patient's identity and contact details, and calls her. */
export function IdentityRow({ episode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, nik, phone } = episode.patient;
  return (
    <Row>
      <Column isExpanded>
        <ListRow
          leading={<Icon name="badge" tone="primary" />}
          title={t('patients.detail.identity')}
          trailing={phone ? null : undefined}
          onPress={() => setIsSheetOpen(true)}
        >
          <AppText variant="caption">
            {phone ? formatPhoneNumber(phone) : formatMeasurement({ field: 'nik', value: nik })}
          </AppText>
        </ListRow>
      </Column>
      {phone && <CallButton name={name} phone={phone} />}
      {isSheetOpen && <IdentitySheet episode={episode} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
