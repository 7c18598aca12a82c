import {startOfDay} from 'date-fns/startOfDay';
import {useServerTime} from '../common/useServerTime';

/** Returns the start of the current day, which keeps memoized rows unchanged. */
export const useToday = () => startOfDay(useServerTime()).getTime();
