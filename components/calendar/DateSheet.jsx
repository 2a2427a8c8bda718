import { useState } from 'react';
import { getMonthStart } from '../../utils/dates';
import Sheet from '../sheets/Sheet';
import MonthCalendar from './MonthCalendar';

/** Picks a date up to `lastDate`, then closes. */
const DateSheet = ({ title, today, lastDate = today, initialDate = lastDate, onSelect, onClose }) => {
    const [month, setMonth] = useState(getMonthStart(initialDate));
    const selectDate = (date) => {
        onClose();
        onSelect(date);
    };
    return (
        <Sheet title={title} onClose={onClose}>
            <MonthCalendar
                month={month}
                today={today}
                lastDate={lastDate}
                onMonthChange={setMonth}
                onSelect={selectDate}
            />
        </Sheet>
    );
};

export default DateSheet;
