import { ObservedBirthsCard } from './ObservedBirthsCard';
import { ScopeSwitch } from '../../components/ScopeSwitch';
import { Screen } from '../../components/Screen';
import { useHomeSummary } from '../../hooks/useAgenda';
import { syncNow } from '../../store/syncStore';
import { HomeConsultationsCard } from '../consultations/HomeConsultationsCard';
import { SyncBanners } from '../sync/SyncBanners';
import { FirstPatientState } from './FirstPatientState';
import { GreetingCard } from './GreetingCard';
import { PatientGroupCard } from './PatientGroupCard';
import { ShortcutsCard } from './ShortcutsCard';
import { VisitCards } from './VisitCards';

function isSummaryEmpty({ patientCount, todayItems, overdue, missed }) {
  return patientCount + todayItems.length + overdue.length + missed.length === 0;
}

export function HomeScreen() {
  const summary = useHomeSummary();
  const isEmpty = isSummaryEmpty(summary);
  return (
    <Screen onRefresh={syncNow}>
      <GreetingCard summary={summary} />
      <ScopeSwitch />
      <PatientGroupCard summary={summary} filter="alert" />
      <PatientGroupCard summary={summary} filter="intrapartum" />
      <ObservedBirthsCard births={summary.observedBirths} />
      <SyncBanners />
      {isEmpty && <FirstPatientState />}
      <ShortcutsCard />
      {!isEmpty && <VisitCards summary={summary} />}
      <PatientGroupCard summary={summary} filter="referred" />
      <PatientGroupCard summary={summary} filter="recheck" />
      <PatientGroupCard summary={summary} filter="pastEdd" />
      <PatientGroupCard summary={summary} filter="dueSoon" />
      <HomeConsultationsCard />
    </Screen>
  );
}
