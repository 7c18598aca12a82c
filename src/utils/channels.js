export const CHANNEL_TYPES = {
  private: {
    label: 'Private',
    icon: 'lock-outline',
    color: 'privateBadge',
    description: 'Only people with the code or an invitation can join.',
  },
  public: {
    label: 'Public',
    icon: 'earth',
    color: 'publicBadge',
    description: 'Anyone can find it, join and listen.',
  },
  workplace: {
    label: 'Workplace',
    icon: 'briefcase-outline',
    color: 'workplaceBadge',
    description: 'An admin approves everyone who joins with the code.',
  },
};

export const getInvitePath = ({inviteCode}) => `join/${inviteCode}`;

/** Separates the characters, so that a screen reader does not read a word. */
export const spellInviteCode = inviteCode => [...inviteCode].join(' ');

export const getBanDialogProps = (input, displayName) => ({
  operationName: 'banChannelMember',
  input,
  title: `Ban ${displayName}?`,
  message: 'They can’t be in this channel until an admin lifts the ban.',
  confirmLabel: 'Ban',
});
