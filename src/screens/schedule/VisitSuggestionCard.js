import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatGrid } from '../../components/StatGrid';
import { getGaDays } from '../../domain/gestation';
import { listSuggestedVisits } from '../../domain/visitSuggestions';
import { t } from '../../i18n';
import { formatGestationalAge, formatShortDate, joinParts } from '../../i18n/format';
import { getPlatform } from '../../services/platform';
import { useClockStore } from '../../store/clockStore';
import { saveWithUndo } from '../../store/saveWithFeedback';
import { formatDay } from './visitText';

function AcceptButton({ label, pregnancyId, suggestions }) {
  // State would not stop a second press that arrives before the next render.
  const isSavingRef = useRef(false);

  async function handlePress() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const changes = suggestions.map(({ kind, dueAt }) => ({
      recordType: 'visit',
      id: getPlatform().crypto.createId(),
      content: { pregnancyId, kind, dueAt },
      undoContent: { deletedAt: new Date().toISOString() },
    }));
    await saveWithUndo(changes, t('schedule.suggestion.saved', { count: changes.length }));
    isSavingRef.current = false;
  }

  return <Button icon="event-available" label={label} onPress={handlePress} />;
}

function AncSuggestion({ pregnancy, suggestions, today }) {
  const navigation = useNavigation();
  const [{ dueOn }] = suggestions;
  const gaDays = getGaDays(pregnancy, dueOn);
  return (
    <Card>
      <Column gap="xs">
        <ListRow
          icon="event"
          title={t('schedule.suggestion.ancTitle')}
          subtitle={joinParts(formatDay(dueOn, today), gaDays && formatGestationalAge(gaDays))}
        />
        <ButtonRow>
          <Button
            variant="outline"
            label={t('schedule.suggestion.otherDate')}
            onPress={() => navigation.navigate('VisitForm', { pregnancyId: pregnancy.id })}
          />
          <AcceptButton
            label={t('schedule.suggestion.accept', { visits: formatShortDate(dueOn) })}
            pregnancyId={pregnancy.id}
            suggestions={suggestions}
          />
        </ButtonRow>
      </Column>
    </Card>
  );
}

function PostnatalSuggestion({ pregnancy, suggestions }) {
  const codes = suggestions.map(({ code }) => code);
  const visits = codes.length === 4 ? `${codes[0]}–${codes[3]}` : codes.join(', ');
  return (
    <Card title={t('schedule.suggestion.postnatalTitle')}>
      <StatGrid
        stats={suggestions.map(({ code, dueOn }) => ({
          value: code,
          label: formatShortDate(dueOn),
        }))}
      />
      <AcceptButton
        label={t('schedule.suggestion.accept', { visits })}
        pregnancyId={pregnancy.id}
        suggestions={suggestions}
      />
    </Card>
  );
}

/** Offers the next ANC visit or the KF visits. It renders nothing when none is needed. */
export function VisitSuggestionCard({ episode }) {
  const clock = useClockStore();
  const suggestions = listSuggestedVisits(episode, clock);
  if (suggestions.length === 0) return null;
  const Suggestion = suggestions[0].kind === 'ANC' ? AncSuggestion : PostnatalSuggestion;
  return <Suggestion pregnancy={episode.pregnancy} suggestions={suggestions} today={clock.today} />;
}
