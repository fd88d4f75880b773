import { zLabourObservation } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { listObservationFindings } from '../../domain/liveFindings';
import { isAfterBirth } from '../../domain/partograph';
import { findObservationErrors } from '../../domain/validation/sessionRules';
import { t } from '../../i18n';
import { getFieldLabel, getShortFieldLabel } from '../../i18n/clinicalText';
import { useClockStore } from '../../store/clockStore';
import { ChoiceField } from '../sessions/form/ChoiceField';
import { DangerSignsCard } from '../sessions/form/DangerSignsCard';
import { FhrField, FhrNotHeardField, SecondFhrField } from '../sessions/form/FhrFields';
import { FindingBanners } from '../sessions/form/FindingBanners';
import { MeasurementField } from '../sessions/form/MeasurementField';
import { ReadingProvider, useReading } from '../sessions/form/ReadingProvider';
import { BloodPressureFields, PulseAndTemperatureFields } from '../sessions/form/VitalFields';

const FETAL_FIELDS = ['fhrBpm', 'secondFetusFhrBpm', 'isFhrNotHeard'];
const PROGRESS_FIELDS = [
  'contractionCount',
  'contractionDurationSec',
  'dilationCm',
  'descentFifths',
  'membranes',
  'presentation',
];
const FOURTH_STAGE_FIELDS = ['uterineTone', 'bloodLossMl'];

function FetusCard({ autoFocus }) {
  return (
    <Card title={t('sessions.sections.fetus')}>
      <FieldRow>
        <FhrField autoFocus={autoFocus} />
        <SecondFhrField label={getShortFieldLabel('secondFetusFhrBpm')} />
      </FieldRow>
      <FhrNotHeardField />
      <FindingBanners fields={FETAL_FIELDS} />
    </Card>
  );
}

function ProgressCard() {
  return (
    <Card title={t('labour.observation.progress')}>
      <FieldRow>
        <MeasurementField field="contractionCount" />
        <MeasurementField
          field="contractionDurationSec"
          label={getShortFieldLabel('contractionDurationSec')}
        />
      </FieldRow>
      <FieldRow>
        <MeasurementField field="dilationCm" />
        <MeasurementField field="descentFifths" label={getShortFieldLabel('descentFifths')} />
      </FieldRow>
      <FindingBanners fields={['dilationCm']} />
      <ChoiceField field="membranes" />
      <FindingBanners fields={['membranes']} />
      <ChoiceField field="presentation" />
      <FindingBanners fields={['presentation']} />
    </Card>
  );
}

function UterusCard() {
  return (
    <Card title={t('labour.observation.uterus')}>
      <ChoiceField field="uterineTone" />
      <MeasurementField field="bloodLossMl" reference={t('labour.observation.totalBloodLoss')} />
      <FindingBanners fields={['bloodLossMl']} />
    </Card>
  );
}

/** A card of the other stage stays once it is filled in, so that no saved value is hidden. */
function StageCards({ isPostpartum, autoFocus }) {
  const { values } = useReading();
  const isFilled = (fields) => fields.some((field) => values[field] !== undefined);
  return (
    <>
      {(!isPostpartum || isFilled(FETAL_FIELDS)) && <FetusCard autoFocus={autoFocus} />}
      {(!isPostpartum || isFilled(PROGRESS_FIELDS)) && <ProgressCard />}
      <Card title={t('sessions.sections.mother')}>
        <BloodPressureFields autoFocus={autoFocus && isPostpartum} />
        <PulseAndTemperatureFields />
      </Card>
      {(isPostpartum || isFilled(FOURTH_STAGE_FIELDS)) && <UterusCard />}
    </>
  );
}

/** The form value `observation`: the observation `id` of the INC `session`, at `observedAt`. */
export function ObservationFields({ episode, session, id, observedAt, autoFocus }) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  const buildObservation = (values) => ({ ...values, id, observedAt });
  return (
    <ReadingProvider
      name="observation"
      schema={zLabourObservation}
      history={{ sessions: episode.sessions, before: observedAt, excludedId: id }}
      listFindings={(values) =>
        listObservationFindings(buildObservation(values), { session, episode, timeZone })
      }
      findErrors={(values) =>
        findObservationErrors(buildObservation(values), { session, now: observedAt })
      }
    >
      <StageCards isPostpartum={isAfterBirth(session, observedAt)} autoFocus={autoFocus} />
      <DangerSignsCard />
      <Card title={t('labour.observation.treatment')}>
        <ChoiceField field="proteinuria" />
        <FindingBanners fields={['proteinuria']} />
        <TextField name="observation.drugsGiven" label={getFieldLabel('drugsGiven')} multiline />
      </Card>
    </ReadingProvider>
  );
}
