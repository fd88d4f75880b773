import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { ConclusionChip } from './Conclusion';
import { formatRecording } from './ctgText';
import { CtgWarningChips } from './CtgWarnings';

const STATUS_CHIPS = {
  unlinked: { tone: 'amber', icon: 'link-off' },
  linked: { tone: 'primary', icon: 'link' },
  // Not green, which beside a trace would read as a normal result.
  sent: { tone: 'neutral', icon: 'send' },
};

/** A trace in a list. The obstetrician's `conclusion` replaces its status. */
export function CtgCard({ ctg, title, conclusion }) {
  const navigation = useNavigation();
  return (
    <Card isCompact>
      <ListRow
        icon="monitor-heart"
        tone="accent"
        title={title}
        subtitle={formatRecording(ctg)}
        onPress={() => navigation.navigate('CtgDetail', { ctgId: ctg.id })}
      >
        <Row gap="xs" isWrapping style={styles.chips}>
          {conclusion ? (
            <ConclusionChip conclusion={conclusion} />
          ) : (
            <Chip {...STATUS_CHIPS[ctg.status]} label={t(`ctg.status.${ctg.status}`)} />
          )}
          <CtgWarningChips ctg={ctg} />
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.xs },
});
