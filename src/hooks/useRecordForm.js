import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getDraft, removeDraft, saveDraft } from '../store/draftsStore';
import { useValidatedForm } from './useValidatedForm';

/**
 * A useValidatedForm whose values are kept as the draft `draftKey` until they are saved.
 *
 * - `createSnapshot()` returns what is fixed when the form first opens: the ids of new records, and
 *   the records being edited as the midwife saw them. It is stored with the draft.
 * - `buildContent(values, snapshot)`, `findErrors(content, snapshot)` and
 *   `onSave(content, snapshot)` receive it. `onSave` stores the changes and leaves the screen.
 * - `syncErrors` are the field errors of the server's rejection, shown when the form opens.
 */
export function useRecordForm({
  draftKey,
  createSnapshot,
  schema,
  defaultValues,
  buildContent = (values) => values,
  findErrors = () => [],
  syncErrors,
  onSave,
}) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [restoredDraft, setRestoredDraft] = useState(() => getDraft(draftKey));
  const [snapshot, setSnapshot] = useState(() => restoredDraft?.snapshot ?? createSnapshot());
  // The screen still receives presses during its closing transition.
  const isSavedRef = useRef(false);

  const form = useValidatedForm({
    schema,
    defaultValues: restoredDraft?.values ?? defaultValues,
    buildContent: (values) => buildContent(values, snapshot),
    findErrors: (content) => findErrors(content, snapshot),
    async onSubmit(content) {
      if (isSavedRef.current) return;
      await onSave(content, snapshot);
      isSavedRef.current = true;
      removeDraft(draftKey);
    },
  });
  const { subscribe } = form;

  const handleChange = useEffectEvent(({ values }) => {
    if (isSavedRef.current) return;
    saveDraft(draftKey, { values, snapshot, route: { name, params }, isOpen: true });
  });

  // A draft that is still open at the next start or sign-in reopens its form.
  const setDraftOpen = useEffectEvent((isOpen) => {
    const draft = getDraft(draftKey);
    if (draft) saveDraft(draftKey, { ...draft, isOpen });
  });

  const showSyncErrors = useEffectEvent(() => form.showErrors(syncErrors ?? []));

  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [subscribe],
  );

  useEffect(() => {
    showSyncErrors();
    setDraftOpen(true);
    return navigation.addListener('beforeRemove', () => setDraftOpen(false));
  }, [navigation]);

  function discardDraft() {
    form.reset(defaultValues);
    removeDraft(draftKey);
    setRestoredDraft(undefined);
    setSnapshot(createSnapshot());
  }

  return { ...form, snapshot, isDraftRestored: Boolean(restoredDraft), discardDraft };
}
