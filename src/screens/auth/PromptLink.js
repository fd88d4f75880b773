import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../constants/theme';

/** A `question` followed by the link `label`. The whole line is the touch target. */
export function PromptLink({ question, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <AppText isCentered>
        {question}{' '}
        <AppText variant="emphasis" tone="primary">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
