import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatGrid } from '../../components/StatGrid';
import { TONE_ICONS } from '../../constants/theme';
import { getRiskFactor } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { formatFieldValue, formatGpa, getFieldLabel, getRiskLabel } from '../../i18n/clinicalText';
import { formatGestationalAge, formatPhoneNumber, joinParts } from '../../i18n/format';
import { formatInstant } from '../ctg/ctgText';
import { FindingsCard, LabourCard } from './SummaryFindings';

function RiskChip({ code }) {
  // A newer server may name a factor that this version's catalogue lacks.
  const tone = getRiskFactor(code)?.severity ?? 'amber';
  return <Chip tone={tone} icon={TONE_ICONS[tone]} label={getRiskLabel(code)} />;
}

function ChipsCard({ title, emptyText, chips }) {
  return (
    <Card title={title}>
      {chips.length > 0 ? (
        <Row isWrapping>{chips}</Row>
      ) : (
        <AppText variant="secondary">{emptyText}</AppText>
      )}
    </Card>
  );
}

/** `dangerSigns` is null if they were never assessed, and empty if none was found. */
function DangerSignsCard({ dangerSigns }) {
  return (
    <ChipsCard
      title={getFieldLabel('dangerSigns')}
      emptyText={t(dangerSigns ? 'clinical.noneFound' : 'consultations.summary.notRecorded')}
      chips={(dangerSigns ?? []).map((sign) => (
        <Chip
          key={sign}
          tone="red"
          icon={TONE_ICONS.red}
          label={formatFieldValue('dangerSigns', sign)}
        />
      ))}
    />
  );
}

function MidwifeCard({ midwife: { name, phone, email, facilityName, district } }) {
  return (
    <Card title={t('consultations.summary.midwife')}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinParts(facilityName, district)}
        trailing={phone && <CallButton name={name} phone={phone} />}
      >
        <AppText variant="secondary" selectable>
          {phone ? formatPhoneNumber(phone) : email}
        </AppText>
      </ListRow>
    </Card>
  );
}

/** The summary that the server attached to `consultation`. It names sensitive factors. */
export function PatientSummary({ consultation: { patientName, createdAt, summary } }) {
  const { gaDays } = summary;
  return (
    <>
      <Card title={patientName}>
        <StatGrid
          stats={[
            { label: t('consultations.summary.age'), value: summary.ageYears },
            { label: t('consultations.summary.gpa'), value: formatGpa(summary) },
            {
              label: t('consultations.summary.gestationalAge'),
              value: gaDays === null ? null : formatGestationalAge(gaDays),
            },
          ]}
        />
        <AppText variant="caption">
          {t('consultations.summary.asOf', { time: formatInstant(createdAt) })}
        </AppText>
      </Card>
      {summary.labour && <LabourCard labour={summary.labour} />}
      <DangerSignsCard dangerSigns={summary.dangerSigns} />
      <ChipsCard
        title={t('consultations.summary.risks')}
        emptyText={t('consultations.summary.noRisks')}
        chips={summary.risks.map(({ code }) => (
          <RiskChip key={code} code={code} />
        ))}
      />
      <FindingsCard findings={summary.findings} />
      <MidwifeCard midwife={summary.midwife} />
    </>
  );
}
