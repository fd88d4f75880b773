import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { Brand } from '../auth/Brand';

const TOPICS_BY_SECTION = {
  limits: ['judgement', 'review', 'ctg'],
  references: ['care', 'score', 'labour', 'growth', 'ctg'],
  privacy: ['storage', 'access', 'audit', 'retention'],
};

export function AboutScreen() {
  const { version } = appConfig.expo;
  return (
    <Screen title={t('accounts.about.title')}>
      <Brand title={t('common.appName')} message={t('accounts.about.version', { version })} />
      {Object.entries(TOPICS_BY_SECTION).map(([section, topics]) => (
        <Card key={section} title={t(`accounts.about.${section}.title`)}>
          {topics.map((topic) => (
            <Column key={topic}>
              <AppText variant="label">{t(`accounts.about.${section}.${topic}.title`)}</AppText>
              <AppText variant="secondary">{t(`accounts.about.${section}.${topic}.text`)}</AppText>
            </Column>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
