import { t } from '../../i18n';
import { LabourRow } from './LabourRow';
import { SectionCard } from './SectionCard';

/** `births` are the `observedBirths` of the Home summary. It renders nothing without any. */
export function ObservedBirthsCard({ births }) {
  if (births.length === 0) return null;
  return (
    <SectionCard title={t('home.observedBirths')}>
      {births.map(({ patient, session }) => (
        <LabourRow key={session.id} title={patient.name} session={session} />
      ))}
    </SectionCard>
  );
}
