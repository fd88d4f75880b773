import { StyleSheet } from 'react-native';

import { useField } from '../../../components/form/Field';
import { OptionButton } from '../../../components/form/OptionField';
import { Row } from '../../../components/Layout';
import { SPACING } from '../../../constants/theme';

/** Buttons that each fill the text field `name` with one of `texts`. */
export function TextChoices({ name, label, texts }) {
  const { value, setValue } = useField(name);
  if (texts.length === 0) return null;
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {texts.map((text) => (
        <OptionButton
          key={text}
          label={text}
          isSelected={text === value}
          style={styles.option}
          onPress={() => setValue(text)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md },
});
