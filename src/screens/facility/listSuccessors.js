/** Returns the members who can take over a patient of `ownerId`. */
export function listSuccessors(members, ownerId) {
  return members.filter(
    ({ id, role, isActive }) => isActive && role === 'midwife' && id !== ownerId,
  );
}
