import { useFocusEffect } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../../components/ServerStates';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { refreshMembers } from '../../store/facilityActions';
import { SettingsGroup } from '../profile/SettingsGroup';
import { ActiveMemberRow, FormerMemberRow } from './MemberRows';
import { PendingInvitations } from './PendingInvitations';

function handleFocus() {
  refreshMembers();
}

export function MembersScreen({ navigation }) {
  const { user, facility, members } = useAccount();
  const activeMembers = members.filter((member) => member.isActive);
  const formerMembers = members.filter((member) => !member.isActive);
  useFocusEffect(handleFocus);

  const openRemoval = (member) => navigation.navigate('MemberRemoval', { memberId: member.id });
  const fab = user.canManageFacility && {
    icon: 'person-add',
    label: t('facility.invitations.invite'),
    onPress: () => navigation.navigate('InvitationForm'),
  };

  return (
    <Screen
      title={t('common.tabs.Members')}
      subtitle={facility.name}
      fab={fab}
      onRefresh={refreshMembers}
    >
      <OfflineBanner message={t('facility.members.offline')} />
      <SettingsGroup title={t('facility.members.count', { count: activeMembers.length })}>
        {activeMembers.map((member) => (
          <ActiveMemberRow key={member.id} member={member} onRemove={openRemoval} />
        ))}
      </SettingsGroup>
      {user.canManageFacility ? (
        <PendingInvitations />
      ) : (
        <Banner message={t('facility.members.managerOnly')} />
      )}
      {activeMembers.length === 1 && <Banner icon="groups" message={t('facility.members.alone')} />}
      {formerMembers.length > 0 && (
        <SettingsGroup title={t('facility.members.former')}>
          {formerMembers.map((member) => (
            <FormerMemberRow key={member.id} member={member} onTransfer={openRemoval} />
          ))}
        </SettingsGroup>
      )}
    </Screen>
  );
}
