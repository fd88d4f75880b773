// A draft is `{ text, attempt }`. `attempt` is the `{ id, text }` whose delivery is unconfirmed.
import { create } from 'zustand';

import { getPlatform } from '../services/platform';
import { getDraft, removeDraft, saveDraft } from './draftsStore';

/** Notifies the composer of each change. The drafts store holds the texts. */
const useRevisionStore = create(() => ({ revision: 0 }));

const getDraftKey = (consultationId) => `message/${consultationId}`;

function getMessageDraft(consultationId) {
  return getDraft(getDraftKey(consultationId)) ?? { text: '', attempt: null };
}

function updateDraft(consultationId, changes) {
  const draft = { ...getMessageDraft(consultationId), ...changes };
  if (draft.text) saveDraft(getDraftKey(consultationId), draft);
  else removeDraft(getDraftKey(consultationId));
  useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
  return draft;
}

export const useMessageText = (consultationId) =>
  useRevisionStore(() => getMessageText(consultationId));

export const getMessageText = (consultationId) => getMessageDraft(consultationId).text;

export const saveMessageText = (consultationId, text) => updateDraft(consultationId, { text });

/** Adds `text` below what the draft already holds. */
export function appendMessageText(consultationId, text) {
  saveMessageText(consultationId, `${getMessageText(consultationId)}\n${text}`.trim());
}

/** Returns the `{ id, text }` to send. Unchanged text keeps its `id`, so a retry is no duplicate. */
export function prepareMessage(consultationId) {
  const draft = getMessageDraft(consultationId);
  const text = draft.text.trim();
  const id = draft.attempt?.text === text ? draft.attempt.id : getPlatform().crypto.createId();
  return updateDraft(consultationId, { attempt: { id, text } }).attempt;
}

/** Removes the attempt's text once `messages` has it. What was typed after it stays. */
export function removeDeliveredText(consultationId, messages) {
  const draft = getMessageDraft(consultationId);
  const { attempt } = draft;
  if (!messages.some(({ id }) => id === attempt?.id)) return;
  const typedText = draft.text.trimStart();
  const remainder = typedText.slice(attempt.text.length);
  // A continued word, as from "10" to "100", is an edit and stays whole.
  const isEdited = !typedText.startsWith(attempt.text) || /^\S/.test(remainder);
  updateDraft(consultationId, {
    text: isEdited ? draft.text : remainder.trimStart(),
    attempt: null,
  });
}
