import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatNewborn } from '../../i18n/newbornText';

/** A birth in the sessions list: `title`, then a line for each of `newborns`. */
export function BirthSummary({ title, newborns = [] }) {
  return (
    <Column gap="xs" style={styles.summary}>
      <AppText variant="emphasis">{title}</AppText>
      {newborns.map((newborn, index) => (
        <AppText key={index} variant="secondary">
          {formatNewborn(newborn)}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md, borderRadius: RADII.button, backgroundColor: COLORS.inset },
});
