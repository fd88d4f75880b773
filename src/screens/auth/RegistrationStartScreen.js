import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';

const ANSWERS = [
  { name: 'existingFacility', icon: 'groups', tone: 'primary', params: { hasInvitation: true } },
  { name: 'newFacility', icon: 'add-business', tone: 'green', params: { hasInvitation: false } },
  {
    name: 'obstetrician',
    icon: 'medical-services',
    tone: 'accent',
    params: { hasInvitation: true, isObstetrician: true },
  },
];

/** Asks first, because a second facility of the same name would share no patients with the first. */
export function RegistrationStartScreen({ navigation }) {
  return (
    <Screen title={t('accounts.register')}>
      <EmptyState
        icon="local-hospital"
        title={t('accounts.registration.question')}
        message={t('accounts.registration.explanation')}
      />
      {ANSWERS.map(({ name, icon, tone, params }) => (
        <Card key={name} isCompact>
          <ListRow
            icon={icon}
            tone={tone}
            title={t(`accounts.registration.answers.${name}.title`)}
            subtitle={t(`accounts.registration.answers.${name}.subtitle`)}
            onPress={() => navigation.navigate('Registration', params)}
          />
        </Card>
      ))}
    </Screen>
  );
}
