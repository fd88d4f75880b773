import { zInvitationAcceptance } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { listDrafts } from '../../store/draftsStore';
import { acceptInvitation } from '../../store/facilityActions';
import { showSnackbar } from '../../store/feedbackStore';
import { useRecordsStore } from '../../store/recordsStore';
import { useSyncStore } from '../../store/syncStore';
import { InvitationCodeField } from '../auth/AccountFields';
import { formatDestination } from '../auth/destinations';

/** The server cannot see the queue, which would never be sent after she has left the facility. */
function useIsFacilityEmpty() {
  const { user, members } = useAccount();
  const hasQueue = useSyncStore((state) => state.pendingCount + state.unreadableCount > 0);
  const hasRecords = useRecordsStore((state) => state.currentEpisodes.length > 0);
  const hasColleagues = members.some(({ id, isActive }) => isActive && id !== user.id);
  return !hasQueue && !hasRecords && !hasColleagues;
}

async function joinFacility(acceptance) {
  const { name } = await acceptInvitation(acceptance);
  showSnackbar(t('facility.join.joined', { name }));
}

export function JoinFacilityScreen() {
  const { user, facility } = useAccount();
  const isFacilityEmpty = useIsFacilityEmpty();
  const form = useValidatedForm({ schema: zInvitationAcceptance, onSubmit: joinFacility });
  const title = t('facility.join.title');

  if (!isFacilityEmpty) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="folder-shared"
          tone="amber"
          title={t('facility.join.blockedTitle')}
          message={t('errors.facility_not_empty')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={title} submitLabel={t('facility.join.submit')}>
      <Card>
        <AppText>
          {t('facility.join.explanation', {
            destination: formatDestination(user),
            name: facility.name,
          })}
        </AppText>
        <InvitationCodeField />
      </Card>
      {listDrafts().length > 0 && <Banner tone="amber" message={t('facility.join.drafts')} />}
    </FormScreen>
  );
}
