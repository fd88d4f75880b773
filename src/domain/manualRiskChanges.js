// Arguments of `saveChanges`. Each period of a manual factor is a record of its own, so that
// clearing a factor and marking it again keeps the earlier dates and authors.

function buildCreate(content, { pregnancyId, now, createId }) {
  return {
    recordType: 'manualRisk',
    id: createId(),
    content: { pregnancyId, detectedAt: now.toISOString(), ...content },
  };
}

/** `context` is `{ pregnancyId, now, createId }`. */
export function buildRiskActivation(code, context) {
  return buildCreate({ code, active: true }, context);
}

export function buildSuggestionDismissal(code, context) {
  return buildCreate({ code, active: false, isDismissed: true }, context);
}

export function buildRiskDeactivation(record) {
  return { record, content: { active: false } };
}
