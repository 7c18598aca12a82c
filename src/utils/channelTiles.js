import {CHANNEL_TYPES, spellInviteCode} from './channels';
import {formatCount} from './format';
import {getFirstName} from './names';

const SILENT_COLORS = {iconColor: 'secondaryText', textColor: 'secondaryText'};

const getStatus = state => {
  if (!state.isRadioOn) {
    return {...SILENT_COLORS, icon: 'power', text: 'Radio off'};
  }
  if (!state.isOnline) {
    return {...SILENT_COLORS, icon: 'cloud-off-outline', text: 'Offline'};
  }
  if (state.isTransmitting) {
    return {
      icon: 'microphone',
      iconColor: 'transmittingText',
      highlight: 'transmitting',
      text: 'You’re on air',
    };
  }
  if (state.isMuted) {
    return {...SILENT_COLORS, icon: 'headphones-off', text: 'Muted'};
  }
  if (state.speakerId) {
    return {
      icon: 'waveform',
      iconColor: 'receiving',
      highlight: 'receiving',
      text: `${getFirstName(state.speakerName) || 'Someone'} is talking`,
    };
  }
  if (!state.isConnected) {
    return {...SILENT_COLORS, icon: 'cloud-off-outline', text: 'Connecting'};
  }
  return {icon: 'headphones', iconColor: 'receiving', text: 'Listening'};
};

/** Returns the texts of a tile. label combines them for screen readers. */
export const describeChannelTile = (channel, state) => {
  const {name, type, org, inviteCode, memberCount} = channel;
  const status = getStatus(state);
  const headcount =
    state.isRadioOn && state.isConnected
      ? `${state.onlineCount} online`
      : formatCount(memberCount, 'member');
  const isPrivate = type === 'private';
  const labelParts = [
    name,
    CHANNEL_TYPES[type].label,
    status.text,
    headcount,
    state.unreadCount > 0 && formatCount(state.unreadCount, 'unplayed clip'),
    isPrivate ? `code ${spellInviteCode(inviteCode)}` : org,
  ];
  return {
    status,
    headcount,
    detail: isPrivate ? inviteCode : org,
    label: labelParts.filter(Boolean).join(', '),
  };
};
