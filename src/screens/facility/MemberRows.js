import { useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { listSuccessors } from './listSuccessors';
import { MemberSheet } from './MemberSheet';

export function ActiveMemberRow({ member, onRemove }) {
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const isCurrentUser = member.id === user.id;

  function handleRemove() {
    setIsOpen(false);
    onRemove(member);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={joinParts(
          t(`accounts.roles.${member.role}`),
          member.canManageFacility && t('facility.manager'),
          isCurrentUser && t('facility.members.you'),
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet
          member={member}
          onRemove={user.canManageFacility && !isCurrentUser ? handleRemove : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FormerMemberRow({ member, onTransfer }) {
  const { user, members } = useAccount();
  const canTransfer =
    user.canManageFacility &&
    member.role === 'midwife' &&
    listSuccessors(members, member.id).length > 0;
  return (
    <ListRow
      icon="person-off"
      tone="neutral"
      title={member.name}
      subtitle={t(`accounts.roles.${member.role}`)}
      onPress={canTransfer ? () => onTransfer(member) : undefined}
    />
  );
}
