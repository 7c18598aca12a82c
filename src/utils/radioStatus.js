import {formatCount} from './format';
import {getFirstName} from './names';

const OBSTACLE_TEXTS = {
  off: {title: 'Radio is off', detail: 'Turn it on to listen and talk'},
  offline: {title: 'No connection', detail: 'What you miss is kept as clips'},
  paused: {title: 'Radio is paused', detail: 'What you miss plays afterwards'},
  denied: {title: 'Microphone is off', detail: 'Allow it in Settings to talk'},
};

const describeSpeaker = ({delivery, speakerName}) => {
  const name = speakerName ? getFirstName(speakerName) : 'Someone';
  return delivery === 'clip' ? `Clip from ${name}` : `${name} is talking`;
};

const describeDelivery = ({delivery, otherChannelName, isMuted}) => {
  if (otherChannelName) {
    return `On ${otherChannelName}`;
  }
  if (delivery === 'pending') {
    return isMuted ? 'This channel is muted' : 'You’ll hear it as a clip next';
  }
  return delivery === 'live' ? 'Live' : 'Playing';
};

const describeAudience = ({isMuted, linkCount, onlineCount}) => {
  if (isMuted) {
    return 'Muted. Others hear you as a clip.';
  }
  if (linkCount > 0) {
    return `${formatCount(linkCount, 'person', 'people')} will hear you live`;
  }
  // onlineCount includes this user, so 0 means that presence has not loaded.
  if (onlineCount === 0) {
    return 'Checking who’s online…';
  }
  return onlineCount > 1
    ? 'Not live. You hear each other as clips.'
    : 'Nobody else is online. Leave a clip.';
};

// While a listener is failing, the floor and the audience are unknown.
const describeIdleChannel = facts =>
  facts.isConnected
    ? {title: 'Channel is clear', detail: describeAudience(facts)}
    : {title: 'Reconnecting…', detail: 'You can still try to talk'};

/**
 * Returns `{title, detail, color}` for the result of selectStatusFacts with
 * speakerName. color names a color token.
 */
export const describeRadioStatus = facts => {
  const {talkState, delivery, linkCount} = facts;
  if (talkState === 'requesting') {
    return {
      title: 'Getting ready…',
      detail: 'Wait for the tone',
      color: 'text',
    };
  }
  if (talkState === 'live') {
    return {
      title: 'You’re on air',
      detail: linkCount > 0 ? `${linkCount} listening` : 'Recording a clip',
      color: 'transmittingText',
    };
  }
  if (delivery === 'clip' || (delivery && talkState !== 'off')) {
    return {
      title: describeSpeaker(facts),
      detail: describeDelivery(facts),
      color: 'receiving',
    };
  }
  return {
    ...describeIdleChannel(facts),
    color: 'text',
    ...OBSTACLE_TEXTS[talkState],
  };
};

/** Returns the status in one line, for the radio bar and the notification. */
export const summarizeRadioStatus = facts => {
  const {talkState, delivery, otherChannelName, isMuted, unreadCount} = facts;
  const {title} = describeRadioStatus(facts);
  if (talkState === 'idle' && !delivery && (isMuted || unreadCount > 0)) {
    return isMuted ? 'Channel is muted' : formatCount(unreadCount, 'new clip');
  }
  return otherChannelName && talkState !== 'requesting'
    ? `${otherChannelName}: ${title}`
    : title;
};
