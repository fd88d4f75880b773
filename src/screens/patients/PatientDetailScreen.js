import { NextVisitRow } from '../schedule/NextVisitRow';
import { findNextVisit } from '../../domain/visits';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column, DividedList, Divider } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { isUnderCare } from '../../domain/agenda';
import { toCalendarDate } from '../../domain/calendarDates';
import { canStartNextPregnancy } from '../../domain/registration';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { formatFieldValue, formatGpa } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { syncNow } from '../../store/syncStore';
import { CtgConclusionCard } from '../ctg/CtgConclusionCard';
import { ProgressLink } from '../progress/ProgressLink';
import { ReferralCards } from '../referrals/ReferralCards';
import { SuggestionBanners } from '../risks/SuggestionBanners';
import { VisitSuggestionCard } from '../schedule/VisitSuggestionCard';
import { withRecords } from '../sessions/withRecords';
import { AlertCard } from './detail/AlertCard';
import { GestationSummary } from './detail/GestationSummary';
import { IdentityRow } from './detail/IdentityRow';
import { PromptBanner, RecordStateBanners } from './detail/PatientBanners';
import { PatientFooter } from './detail/PatientFooter';
import { PatientMenu } from './detail/PatientMenu';
import { RiskSummary } from './detail/RiskSummary';
import { SegmentPager } from './detail/SegmentPager';
import { useCurrentEpisode } from './useCurrentEpisode';

function formatSubtitle({ patient: { bloodType }, pregnancy }, { ageYears }) {
  return joinParts(
    formatFieldValue('ageYears', ageYears),
    formatGpa(pregnancy),
    bloodType && t('patients.detail.bloodType', { bloodType }),
  );
}

function SummaryCard({ episode, assessment }) {
  const nextVisit = useClockStore(({ now }) => findNextVisit(episode.visits, now));
  return (
    <Card style={styles.summaryCard}>
      <GestationSummary episode={episode} assessment={assessment} />
      <Column>
        <Divider />
        <DividedList>
          <RiskSummary pregnancyId={episode.pregnancy.id} assessment={assessment} />
          {nextVisit && isUnderCare(episode) && <NextVisitRow visit={nextVisit} />}
          <ProgressLink episode={episode} />
          <IdentityRow episode={episode} />
        </DividedList>
      </Column>
    </Card>
  );
}

function PatientDetail({ episode }) {
  const { patient, pregnancy, sessions } = episode;
  const assessment = useAssessment(episode);
  const isCurrent = useCurrentEpisode(patient.id) === episode;
  const isActive = isUnderCare(episode);
  const hasFooter = isActive || patient.archived || (isCurrent && canStartNextPregnancy(episode));
  // Planning the next visit follows a session, so on that day its card precedes the summary.
  const isSessionSavedToday = useClockStore(({ today, timeZone }) =>
    sessions.some(({ createdAt }) => toCalendarDate(createdAt, timeZone) === today),
  );

  // A new session can raise an alert, which is shown at the top.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [sessions.length]);

  return (
    <Screen
      title={patient.name}
      subtitle={formatSubtitle(episode, assessment)}
      headerTrailing={
        <PatientMenu episode={episode} assessment={assessment} isCurrent={isCurrent} />
      }
      footer={hasFooter && <PatientFooter episode={episode} />}
      onRefresh={syncNow}
      scrollRef={scrollRef}
    >
      {isActive && <AlertCard pregnancyId={pregnancy.id} alerts={assessment.alerts} />}
      <RecordStateBanners episode={episode} />
      {assessment.openReferral && <ReferralCards episode={episode} />}
      {isActive && isSessionSavedToday && <VisitSuggestionCard episode={episode} />}
      {isActive && <PromptBanner pregnancyId={pregnancy.id} assessment={assessment} />}
      <SummaryCard episode={episode} assessment={assessment} />
      {isActive && <SuggestionBanners episode={episode} isMasked />}
      {!assessment.openReferral && <ReferralCards episode={episode} />}
      <CtgConclusionCard episode={episode} />
      {isActive && !isSessionSavedToday && <VisitSuggestionCard episode={episode} />}
      <SegmentPager episode={episode} />
    </Screen>
  );
}

export const PatientDetailScreen = withRecords(PatientDetail);

const styles = StyleSheet.create({
  summaryCard: { paddingBottom: SPACING.xs },
});
