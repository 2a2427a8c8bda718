import { useCallback, useState } from 'react';
import { getMonthStart, shiftMonth } from '../utils/dates';
import { useToday } from './StoresContext';
import { useQuery } from './useQuery';

/**
 * The state of a MonthCalendar over records that have one `date` each.
 * @param {(range: {from: string, to: string}) => Promise<{date: string}[]>} loadRecords
 */
export const useMonthRecords = (loadRecords) => {
    const today = useToday();
    const [month, setMonth] = useState(getMonthStart(today));
    const [selectedDate, selectDate] = useState(null);
    // The range includes the next month's first day, which can hold a record after she travels west.
    const query = useQuery(
        useCallback(() => loadRecords({ from: month, to: shiftMonth(month, 1) }), [loadRecords, month]),
    );
    const records = query.data ?? [];

    return {
        query,
        monthRecords: records.filter(({ date }) => getMonthStart(date) === month).reverse(),
        selection: selectedDate && { date: selectedDate, record: records.find(({ date }) => date === selectedDate) },
        selectDate,
        calendarProps: {
            month,
            today,
            markedDates: records.map(({ date }) => date),
            onMonthChange: setMonth,
            onSelect: selectDate,
        },
    };
};
