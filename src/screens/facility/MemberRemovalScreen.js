import { useState } from 'react';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { OptionField } from '../../components/form/OptionField';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { t } from '../../i18n';
import { removeMember } from '../../store/facilityActions';
import { formatDestination } from '../auth/destinations';
import { listSuccessors } from './listSuccessors';

/** Removes an active member, or transfers the patients that a former member still owns. */
export function MemberRemovalScreen({ route }) {
  const { members } = useAccount();
  // Read once, so that the texts do not change while the screen closes after the removal.
  const [member] = useState(() => members.find(({ id }) => id === route.params.memberId));
  const isMidwife = member.role === 'midwife';
  const successors = isMidwife ? listSuccessors(members, member.id) : [];
  const hasSuccessors = successors.length > 0;
  const textKey = member.isActive ? 'facility.removal' : 'facility.handover';
  const form = useAccountForm({
    schema: z.object(hasSuccessors ? { successorId: z.string() } : {}),
    onSave: ({ successorId }) => removeMember(member.id, successorId),
    savedMessage: t(`${textKey}.done`, { name: member.name }),
  });

  return (
    <FormScreen
      form={form}
      title={t(`${textKey}.title`)}
      submitLabel={t(`${textKey}.submit`)}
      submitTone={member.isActive ? 'red' : 'primary'}
    >
      <Card>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={formatDestination(member)}
        />
        <AppText variant="secondary">{t(`${textKey}.explanation`)}</AppText>
        {isMidwife && member.isActive && (
          <Banner tone="amber" message={t('facility.removal.unsentRecords')} />
        )}
      </Card>
      {hasSuccessors && (
        <Card>
          <OptionField
            name="successorId"
            label={t('facility.removal.successor')}
            options={successors.map(({ id, name }) => ({ value: id, label: name }))}
            columnCount={1}
            isRequired
          />
        </Card>
      )}
      {isMidwife && !hasSuccessors && <Banner message={t('facility.removal.noSuccessor')} />}
    </FormScreen>
  );
}
