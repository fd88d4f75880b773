import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SyncChip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { RADII, SIZES, SPACING, TONE_ICONS, TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { getRiskLabel } from '../../i18n/clinicalText';
import { formatClearedPeriod, formatFactorStatus } from './factorText';
import { clearFactor, markFactor } from './riskActions';

function FactorDetails({ factorState, tone }) {
  const { factor, clearedPeriods, activeRecords } = factorState;
  const status = formatFactorStatus(factorState);
  return (
    <>
      {status !== '' && (
        <AppText variant="secondary" tone={tone}>
          {status}
        </AppText>
      )}
      {clearedPeriods.length > 0 && (
        <AppText variant="caption">{clearedPeriods.map(formatClearedPeriod).join('\n')}</AppText>
      )}
      <Row gap="xs" isWrapping>
        {factor.isSensitive && (
          <>
            <Icon name="lock-outline" tone="neutral" size={SIZES.chipIcon} />
            <AppText variant="caption">{t('risks.sensitive')}</AppText>
          </>
        )}
        {activeRecords.length > 0 && <SyncChip record={activeRecords[0]} />}
      </Row>
    </>
  );
}

/** An auto factor with its value, or a manual one as a switch. An active factor is tinted. */
export function FactorRow({ factorState, pregnancyId, isDisabled }) {
  const { factor, risk, activeRecords } = factorState;
  const tone = risk?.severity;
  const rowProps = {
    title: (
      <AppText variant="emphasis" tone={tone}>
        {getRiskLabel(factor.code)}
      </AppText>
    ),
    leading: tone && <Icon name={TONE_ICONS[tone]} tone={tone} />,
    children: <FactorDetails factorState={factorState} tone={tone} />,
  };
  const sourceLabel = (
    <AppText variant="caption" tone={tone}>
      {t('clinical.sources.auto')}
    </AppText>
  );

  function handleChange(isActive) {
    return isActive ? markFactor(pregnancyId, factor.code) : clearFactor(activeRecords);
  }

  return (
    <View style={tone && [styles.active, { backgroundColor: TONES[tone].background }]}>
      {factor.auto ? (
        <ListRow {...rowProps} accessible trailing={sourceLabel} />
      ) : (
        <SwitchRow
          {...rowProps}
          value={risk !== null}
          isDisabled={isDisabled}
          onChange={handleChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  active: { marginVertical: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADII.input },
});
