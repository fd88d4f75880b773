import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SIZES } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { DESTINATION_ICONS, formatDestination } from '../auth/destinations';
import { ReminderSettings } from '../schedule/ReminderSettings';
import { SettingsGroup } from './SettingsGroup';
import { AppLockRow, LanguageRow, SignOutRow, SyncRow } from './SettingsRows';

function IdentityLine({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} tone="neutral" size={SIZES.smallIcon} />
      <AppText variant="secondary">{text}</AppText>
    </Row>
  );
}

function IdentityCard({ user }) {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={user.name} size={60} />
        <Column isExpanded>
          <AppText variant="title">{user.name}</AppText>
          <AppText variant="label" tone="accent">
            {t(`accounts.roles.${user.role}`)}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Column gap="sm">
        <IdentityLine
          icon={DESTINATION_ICONS[user.phone ? 'phone' : 'email']}
          text={formatDestination(user)}
        />
        {user.strNumber && <IdentityLine icon="badge" text={`STR ${user.strNumber}`} />}
      </Column>
    </Card>
  );
}

export function ProfileScreen({ navigation }) {
  const { user, facility, members } = useAccount();
  const isMidwife = user.role === 'midwife';
  const memberCount = members.filter((member) => member.isActive).length;
  const editButton = (
    <IconButton
      icon="edit"
      label={t('accounts.profile.edit')}
      onPress={() => navigation.navigate('ProfileForm')}
    />
  );

  return (
    <Screen title={t('common.tabs.Profile')} headerTrailing={editButton}>
      <IdentityCard user={user} />
      {facility && (
        <SettingsGroup title={t('facility.title')}>
          <ListRow
            icon="local-hospital"
            title={facility.name}
            subtitle={joinParts(t(`accounts.practiceTypes.${facility.type}`), facility.district)}
            onPress={() => navigation.navigate('Facility')}
          />
          {isMidwife && (
            <ListRow
              icon="groups"
              title={t('common.tabs.Members')}
              subtitle={t('facility.members.count', { count: memberCount })}
              onPress={() => navigation.navigate('Members')}
            />
          )}
          {isMidwife && <SyncRow onPress={() => navigation.navigate('Sync')} />}
        </SettingsGroup>
      )}
      <SettingsGroup title={t('accounts.profile.settings')}>
        <LanguageRow />
        {isMidwife && <ReminderSettings />}
      </SettingsGroup>
      <SettingsGroup title={t('accounts.profile.security')}>
        <AppLockRow />
        {user.hasPassword && (
          <ListRow
            icon="password"
            title={t('accounts.passwordChange.title')}
            onPress={() => navigation.navigate('PasswordForm')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup>
        <ListRow
          icon="info"
          title={t('accounts.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <SignOutRow />
      </SettingsGroup>
    </Screen>
  );
}
