import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatClockTime} from './format';

export const AUDIENCES = {
  public: {label: 'Public', icon: 'earth', description: 'Anyone on Earshot'},
  followers: {
    label: 'Followers',
    icon: 'account-heart-outline',
    description: 'Only people who follow you',
  },
  community: {
    label: 'Community',
    icon: 'account-group-outline',
    description: 'Only members of one community',
  },
};

/** Returns `Today, 7:30 PM` or `Sat, Mar 6, 7:30 PM` in the phone's time zone. */
export const formatStartTime = (timeMs, nowMs) => {
  const day =
    ['Today', 'Tomorrow'][differenceInCalendarDays(timeMs, nowMs)] ??
    format(timeMs, 'EEE, MMM d');
  return `${day}, ${formatClockTime(timeMs)}`;
};

export const getScheduleLabel = ({startsAt}, nowMs) =>
  startsAt > nowMs ? formatStartTime(startsAt, nowMs) : 'Waiting to start';
