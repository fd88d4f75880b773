import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { useField } from '../../../components/form/Field';
import { OptionButton } from '../../../components/form/OptionField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { SPACING } from '../../../constants/theme';
import { t } from '../../../i18n';

const AMENDMENT_REASON_CODES = ['typingError', 'addedLater'];

/** The reason of an amendment. Each of `reasonCodes` is a button that fills in a common one. */
export function ReasonCard({
  reasonCodes = AMENDMENT_REASON_CODES,
  hint = t('sessions.reason.hint'),
}) {
  const { value, setValue } = useField('reason');
  const reasons = reasonCodes.map((code) => t(`sessions.reason.${code}`));
  return (
    <Card>
      <TextField name="reason" label={t('sessions.reason.label')} hint={hint} />
      <Row isWrapping role="radiogroup" aria-label={t('sessions.reason.common')}>
        {reasons.map((reason) => (
          <OptionButton
            key={reason}
            label={reason}
            isSelected={value === reason}
            style={styles.option}
            onPress={() => setValue(reason)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md },
});
