/** Returns `newborn` without APGAR scores if it is stillborn. */
export function normalizeNewborn(newborn) {
  return newborn.status === 'stillborn' ? { ...newborn, apgar1: null, apgar5: null } : newborn;
}

/** Returns `outcome` with only the details that its `type` has. A form keeps hidden values. */
export function normalizeOutcome(outcome) {
  if (outcome.type === 'miscarriage') return { ...outcome, deliveryMode: null, newborns: null };
  const overrides = outcome.type === 'stillbirth' && { status: 'stillborn' };
  const newborns = outcome.newborns.map((newborn) =>
    normalizeNewborn({ ...newborn, ...overrides }),
  );
  return { ...outcome, newborns };
}
