import { useState } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { ChoiceField } from './form/ChoiceField';

/** HIV, syphilis and HBsAg. They are masked until tapped, because relatives see the phone. */
export function ScreeningCard() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Card isCompact={!isVisible}>
      <ListRow
        title={t('sessions.screening.title')}
        subtitle={t(isVisible ? 'sessions.screening.hide' : 'sessions.screening.show')}
        aria-expanded={isVisible}
        trailing={<Icon name={isVisible ? 'visibility-off' : 'visibility'} tone="primary" />}
        onPress={() => setIsVisible(!isVisible)}
      />
      {isVisible && SENSITIVE_FIELDS.map((field) => <ChoiceField key={field} field={field} />)}
    </Card>
  );
}
