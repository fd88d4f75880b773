export const facility = {
  title: 'Facility',
  name: 'Facility name',
  district: 'District or city',
  timeZone: 'Time zone',
  manager: 'Manager',
  role: 'Role',
  roleHints: {
    midwife: 'Sees and records the care of all the facility’s patients.',
    admin: 'Manages members and the patient list, without clinical data.',
  },
  edit: 'Edit facility',
  saved: 'Facility saved',
  members: {
    count: { one: '1 active member', other: '%{count} active members' },
    you: 'You',
    former: 'Former members',
    alone: 'Invite a colleague to care for the same patients, each from her own phone.',
    offline: 'You are offline. Changing or updating this list needs a connection.',
    managerOnly: 'Only a manager can invite or remove members.',
  },
  invitations: {
    invite: 'Invite member',
    submit: 'Send invitation',
    explanation:
      'She gets a code that is valid for 7 days, and enters it under "I have an invitation code". A former member just signs in again.',
    sent: 'Invitation sent',
    pending: 'Invited, not joined yet',
    validUntil: 'valid until %{date}',
    resend: 'Send again',
    resendHint: 'A new code replaces the old one',
    revoke: 'Revoke invitation',
    revokeHint: 'The code stops working',
    revoked: 'Invitation revoked',
    loadFailed: 'Invitations could not be updated.',
  },
  removal: {
    title: 'Remove member',
    submit: 'Remove from facility',
    explanation: 'Her access ends at once. What she recorded stays, and you can invite her back.',
    unsentRecords:
      'Ask her to sync first. Records still on her phone cannot be sent once she is removed.',
    successor: 'Who takes over her patients and planned visits?',
    noSuccessor: 'There is no other midwife. You can hand over her patients once one has joined.',
    done: '%{name} was removed',
  },
  handover: {
    title: 'Hand over patients',
    submit: 'Hand over',
    explanation:
      'She is no longer a member. Any patients still in her name go to the midwife you choose.',
    done: 'The patients of %{name} were handed over',
  },
  join: {
    title: 'Join another facility',
    explanation: 'Enter the code that was sent to %{destination}. You will leave %{name}.',
    drafts: 'You have an unsaved form. It will not move to the new facility.',
    submit: 'Join',
    joined: 'You joined %{name}',
    blockedTitle: 'This account cannot move',
  },
  directory: {
    filters: { active: 'Active', archived: 'Archived' },
    needsOwner: 'Needs a new midwife',
    transferTo: 'Hand over to',
    transferQuestion: 'Hand over this patient?',
    transferMessage: '%{midwife} takes over %{patient} and her planned visits.',
    transfer: 'Hand over',
    transferred: '%{patient} was handed over to %{midwife}',
    noSuccessor: 'There is no other midwife yet. Invite one under Members.',
    empty: {
      active: {
        title: 'No patients yet',
        message: 'Patients appear here once a midwife of your facility adds them.',
      },
      archived: {
        title: 'The archive is empty',
        message: 'Patients that a midwife archives appear here.',
      },
    },
  },
  errors: {
    already_member: 'She is already a member of this facility.',
    too_many_invitations: 'Too many invitations were sent. Try again in %{waitTime}.',
    cannot_remove_self: 'You cannot remove yourself. Ask another manager.',
    facility_not_empty:
      'Your current facility has patients, unsent records or other members. Ask for an invitation to another number or e-mail, and register with it.',
  },
};
