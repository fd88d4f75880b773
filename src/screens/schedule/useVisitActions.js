import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { NewSessionSheet } from '../sessions/NewSessionSheet';
import { getSessionFormParams } from './visitActions';
import { VisitActionSheet } from './VisitActionSheet';

/** Reads the visit from the store, because a sync can change or remove it while the sheet is open. */
function VisitSheet({ selection, onComplete, onClose }) {
  const isFocused = useIsFocused();
  const episode = useEpisode(selection.visit.pregnancyId);
  const assessment = useAssessment(episode);
  const visit = episode?.visits.find(({ id }) => id === selection.visit.id);
  if (!visit || !isFocused) return null;
  if (selection.isChoosingSessionType) {
    return <NewSessionSheet episode={episode} visitId={visit.id} onClose={onClose} />;
  }
  const item = { visit, episode, assessment };
  return <VisitActionSheet item={item} onComplete={onComplete} onClose={onClose} />;
}

/**
 * `showActions(item)` opens the actions of an agenda item, and `startSession(item)` the session
 * form that completes it. The caller renders `sheet`.
 */
export function useVisitActions() {
  const navigation = useNavigation();
  const [selection, setSelection] = useState(null);

  function startSession(item) {
    const params = getSessionFormParams(item);
    if (params) navigation.navigate('SessionForm', params);
    else setSelection({ visit: item.visit, isChoosingSessionType: true });
  }

  const closeSheet = () => setSelection(null);
  return {
    startSession,
    showActions: ({ visit }) => setSelection({ visit }),
    sheet: selection && (
      <VisitSheet selection={selection} onComplete={startSession} onClose={closeSheet} />
    ),
  };
}
