import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {embedName} from '../../functions/shared/bidi';
import {getDisplayedFileName} from './chatAttachments';
import {formatClockTime, formatDuration} from './format';

const ATTACHMENT_SUMMARIES = {
  voice: {icon: 'microphone', text: 'Voice note'},
  image: {icon: 'image-outline', text: 'Photo'},
  video: {icon: 'video-outline', text: 'Video'},
};

const NOTICE_SUMMARIES = {
  loading: {icon: 'lock-outline', text: 'Encrypted message'},
  deleted: {icon: 'cancel', text: 'This message was deleted'},
  missing: {icon: 'cancel', text: 'Original message unavailable'},
  'key-unavailable': {icon: 'lock-outline', text: 'Not readable on this phone'},
  'format-unsupported': {icon: 'update', text: 'Update Earshot to read this'},
  'ciphertext-invalid': {
    icon: 'alert-outline',
    text: 'This message couldn’t be verified',
  },
};

/** Returns `{icon, text, isUserContent}` for a result of useMessageContent. */
export const getContentSummary = ({content, noticeCode}) => {
  if (!content) {
    return NOTICE_SUMMARIES[noticeCode] ?? NOTICE_SUMMARIES.loading;
  }
  if (content.kind === 'file') {
    return {
      icon: 'file-document-outline',
      text: getDisplayedFileName(content.files[0]),
      isUserContent: true,
    };
  }
  return (
    ATTACHMENT_SUMMARIES[content.kind] ?? {
      text: content.text,
      isUserContent: true,
    }
  );
};

export const getCallSummary = ({kind, outcome, durationMs}, isOutgoing) => {
  const isVideo = kind === 'video';
  if (outcome === 'ended') {
    return {
      icon: isVideo ? 'video-outline' : 'phone-outline',
      text: `${isVideo ? 'Video' : 'Audio'} call · ${formatDuration(durationMs)}`,
    };
  }
  const noun = isVideo ? 'video call' : 'call';
  return outcome === 'declined'
    ? {icon: 'phone-hangup-outline', text: `Declined ${noun}`}
    : {icon: 'phone-missed', text: isOutgoing ? 'No answer' : `Missed ${noun}`};
};

/** senderName made the change, and targetName names the members it affects. */
export const getEventSummary = (
  event,
  {senderName, targetName, isOutgoing},
) => {
  if (event.name === 'identityChanged') {
    return {
      icon: 'shield-alert-outline',
      text: isOutgoing
        ? 'You started with new keys'
        : `Your safety code with ${senderName} changed`,
    };
  }
  const actionsByName = {
    groupCreated: 'created the group',
    groupRenamed: `renamed the group to “${event.title}”`,
    membersAdded: `added ${targetName}`,
    memberRemoved: `removed ${targetName}`,
    memberLeft: 'left the group',
  };
  return {
    text: `${embedName(senderName)} ${actionsByName[event.name] ?? 'updated the group'}`,
  };
};

export const formatDayLabel = (timeMs, nowMs) => {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  if (dayCount < 7) {
    return format(timeMs, 'EEEE');
  }
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'MMM d' : 'MMM d, yyyy');
};

export const formatChatTime = (timeMs, nowMs) =>
  differenceInCalendarDays(nowMs, timeMs) < 1
    ? formatClockTime(timeMs)
    : formatDayLabel(timeMs, nowMs);
