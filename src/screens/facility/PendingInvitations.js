import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { INVITATIONS_RESOURCE } from '../../api/accountsApi';
import { Banner } from '../../components/Banner';
import { ActionSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/States';
import { TONES } from '../../constants/theme';
import { useServerAction } from '../../hooks/useServerAction';
import { useIsOnline, useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { formatError, formatPhoneNumber, formatShortDate, joinParts } from '../../i18n/format';
import { refreshMembers, revokeInvitation, sendInvitation } from '../../store/facilityActions';
import { showSnackbar } from '../../store/feedbackStore';
import { DESTINATION_ICONS, getDestinationType } from '../auth/destinations';
import { SettingsGroup } from '../profile/SettingsGroup';

async function handleResend({ role, destination }) {
  await sendInvitation({ role, [getDestinationType(destination)]: destination });
  showSnackbar(t('facility.invitations.sent'));
}

async function handleRevoke({ id }) {
  await revokeInvitation(id);
  showSnackbar(t('facility.invitations.revoked'));
}

function InvitationRow({ invitation }) {
  const [isOpen, setIsOpen] = useState(false);
  const resendAction = useServerAction(handleResend);
  const revokeAction = useServerAction(handleRevoke);
  const isRunning = resendAction.isRunning || revokeAction.isRunning;
  const title = formatPhoneNumber(invitation.destination);
  const actions = [
    {
      icon: 'send',
      title: t('facility.invitations.resend'),
      subtitle: t('facility.invitations.resendHint'),
      onPress: () => resendAction.runAction(invitation),
    },
    {
      icon: 'block',
      tone: 'red',
      title: t('facility.invitations.revoke'),
      subtitle: t('facility.invitations.revokeHint'),
      onPress: () => revokeAction.runAction(invitation),
    },
  ];

  return (
    <>
      <ListRow
        icon={DESTINATION_ICONS[getDestinationType(invitation.destination)]}
        tone="amber"
        title={title}
        subtitle={joinParts(
          t(`accounts.roles.${invitation.role}`),
          t('facility.invitations.validUntil', { date: formatShortDate(invitation.expiresAt) }),
        )}
        trailing={
          isRunning ? (
            <ActivityIndicator color={TONES.primary.color} aria-label={t('common.loading')} />
          ) : undefined
        }
        disabled={isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function PendingInvitations() {
  const { data: invitations, error, isLoading } = useServerData(INVITATIONS_RESOURCE);
  const isOnline = useIsOnline();
  if (isLoading) return <LoadingState rowCount={1} />;
  return (
    <>
      {error && isOnline && (
        <Banner
          tone="amber"
          title={t('facility.invitations.loadFailed')}
          message={formatError(error)}
          actions={[{ label: t('common.retry'), onPress: refreshMembers }]}
        />
      )}
      {invitations?.length > 0 && (
        <SettingsGroup title={t('facility.invitations.pending')}>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.destination} invitation={invitation} />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
