import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

// A date key is a local `yyyy-MM-dd` string. Keys sort and compare as strings.

export const toDateKey = (instant) => formatISO(instant, { representation: 'date' });

export const isDateKey = (text) => /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

export const shiftDate = (dateKey, dayCount) => toDateKey(addDays(parseISO(dateKey), dayCount));

export const shiftMonth = (dateKey, monthCount) => toDateKey(addMonths(parseISO(dateKey), monthCount));

export const getMonthStart = (dateKey) => `${dateKey.slice(0, 7)}-01`;

export const countDaysBetween = (fromKey, toKey) => differenceInCalendarDays(parseISO(toKey), parseISO(fromKey));

export const getWeekStart = (dateKey) => toDateKey(startOfWeek(parseISO(dateKey), { weekStartsOn: 1 }));

export const formatDate = (dateKey, pattern) => format(parseISO(dateKey), pattern);

/** "Friday 8 January" */
export const formatLongDate = (dateKey) => formatDate(dateKey, 'EEEE d MMMM');

/** "8 Jan" */
export const formatShortDate = (dateKey) => formatDate(dateKey, 'd MMM');

/** "8 January 2027" */
export const formatFullDate = (dateKey) => formatDate(dateKey, 'd MMMM yyyy');
