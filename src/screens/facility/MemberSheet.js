import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Column, DividedList } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatDestination } from '../auth/destinations';

/** The details of an active member. It offers removal only with `onRemove`. */
export function MemberSheet({ member, onRemove, onClose }) {
  const { name, role, phone, strNumber } = member;
  return (
    <BottomSheet title={name} onClose={onClose}>
      <Column gap="sm">
        <DividedList>
          <DetailRow label={t('facility.role')} value={t(`accounts.roles.${role}`)} />
          <DetailRow
            label={t(phone ? 'accounts.phone' : 'accounts.email')}
            value={formatDestination(member)}
          />
          {strNumber && <DetailRow label={t('accounts.strNumber')} value={strNumber} />}
        </DividedList>
        {phone && <CallButton name={name} phone={phone} hasLabel />}
        {onRemove && (
          <Button
            variant="outline"
            tone="red"
            icon="person-remove"
            label={t('facility.removal.title')}
            onPress={onRemove}
          />
        )}
      </Column>
    </BottomSheet>
  );
}
