import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { DividedList, Row } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../i18n';
import { refreshMembers } from '../../store/facilityActions';
import { SettingsGroup } from '../profile/SettingsGroup';
import { formatTimeZone } from './timeZones';

export function FacilityScreen({ navigation }) {
  const { user, facility, members } = useAccount();
  const managerNames = members.filter((member) => member.canManageFacility).map(({ name }) => name);
  const editButton = user.canManageFacility && (
    <Button
      icon="edit"
      label={t('facility.edit')}
      onPress={() => navigation.navigate('FacilityForm')}
    />
  );

  return (
    <Screen title={t('facility.title')} footer={editButton} onRefresh={refreshMembers}>
      <Card>
        <Row gap="lg">
          <IconCircle name="local-hospital" size={60} />
          <AppText variant="title" role="heading" aria-level={2}>
            {facility.name}
          </AppText>
        </Row>
        <DividedList>
          <DetailRow
            label={t('accounts.practiceType')}
            value={t(`accounts.practiceTypes.${facility.type}`)}
          />
          <DetailRow label={t('facility.district')} value={facility.district ?? '–'} />
          <DetailRow label={t('facility.timeZone')} value={formatTimeZone(facility.timeZone)} />
          <DetailRow label={t('facility.manager')} value={managerNames.join('\n')} />
        </DividedList>
      </Card>
      {user.role === 'midwife' && (
        <SettingsGroup>
          {user.canManageFacility && members.length > 1 && (
            <ListRow
              icon="swap-horiz"
              title={t('facility.handover.title')}
              subtitle={t('facility.handover.subtitle')}
              onPress={() => navigation.navigate('PatientDirectory')}
            />
          )}
          <ListRow
            icon="group-add"
            title={t('facility.join.title')}
            subtitle={t('accounts.haveInvitation')}
            onPress={() => navigation.navigate('JoinFacility')}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
