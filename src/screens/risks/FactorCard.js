import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { useAssessment } from '../../hooks/useAssessment';
import { FactorRow } from './FactorRow';

/** A card of `factorStates`, or nothing without any. */
export function FactorCard({ title, trailing, factorStates, episode, isReadOnly }) {
  const { endedOn } = useAssessment(episode);
  if (factorStates.length === 0) return null;
  return (
    <Card title={title} trailing={trailing} style={styles.card}>
      <View>
        {factorStates.map((factorState, index) => {
          const { factor, risk } = factorState;
          const hasDivider = index > 0 && !risk && !factorStates[index - 1].risk;
          return (
            <Fragment key={factor.code}>
              {hasDivider && <Divider />}
              <FactorRow
                factorState={factorState}
                pregnancyId={episode.pregnancy.id}
                isDisabled={isReadOnly || Boolean(endedOn && factor.endsWithPregnancy)}
              />
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
