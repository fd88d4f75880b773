import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Column, DividedList } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { formatDestination } from '../auth/destinations';
import { listSuccessors } from './listSuccessors';

/** The identity of `patient` and the midwives who can take her over. `onSelect` gets the midwife. */
export function OwnerSheet({ patient, onSelect, onClose }) {
  const successors = listSuccessors(useAccount().members, patient.ownerId);
  return (
    <BottomSheet title={patient.name} onClose={onClose}>
      <Column gap="sm">
        <DividedList>
          <DetailRow label={t('clinical.fields.nik')} value={patient.nik} />
          <DetailRow label={t('clinical.fields.dob')} value={formatDate(patient.dob)} />
          <DetailRow label={t('accounts.roles.midwife')} value={patient.ownerName} />
        </DividedList>
        <AppText variant="heading">{t('facility.directory.transferTo')}</AppText>
        {successors.length === 0 && <Banner message={t('facility.directory.noSuccessor')} />}
        <DividedList>
          {successors.map((midwife) => (
            <ListRow
              key={midwife.id}
              leading={<Avatar name={midwife.name} />}
              title={midwife.name}
              subtitle={formatDestination(midwife)}
              onPress={() => onSelect(midwife)}
            />
          ))}
        </DividedList>
      </Column>
    </BottomSheet>
  );
}
