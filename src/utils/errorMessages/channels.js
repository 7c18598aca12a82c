export default {
  'channel-limit-reached': ({maxChannelCount}) =>
    `Your plan allows ${maxChannelCount} channels. Leave one to make room.`,
  'requester-at-channel-limit':
    'They’re in as many channels as their plan allows. Ask them to leave one first.',
  'requester-suspended': 'Their account is suspended, so they can’t join.',
  'invite-code-unknown':
    'No channel has this code. Check it, or ask for a new one.',
  'banned-from-channel': 'An admin has banned you from this channel.',
  'invitee-banned': 'This person is banned from the channel.',
  'invitee-is-member': 'This person is already in the channel.',
  'channel-type-locked':
    'This channel was already created and people have joined. You can no longer change who can join.',
  'channel-invitation-invalid':
    'This invitation is no longer valid. Ask for a new one.',
  'channel-member-not-found': 'This person is no longer in the channel.',
};
