import { useState } from 'react';
import DateSheet from '../../components/calendar/DateSheet';
import ListRow from '../../components/controls/ListRow';
import ListGroup from '../../components/layout/ListGroup';
import { useToday } from '../../context/StoresContext';
import { setPeriodBound } from '../../training/progress/periods';
import { formatFullDate } from '../../utils/dates';

const BOUND_TEXTS = {
    from: { label: 'From', sheetTitle: 'First day' },
    to: { label: 'To', sheetTitle: 'Last day' },
};

/** The first and last day of `period`. Each opens a calendar that ends at `lastDate`. */
const PeriodFields = ({ period, lastDate, onChange }) => {
    const today = useToday();
    const [editedBound, setEditedBound] = useState(null);
    return (
        <>
            <ListGroup>
                {Object.entries(BOUND_TEXTS).map(([bound, { label }]) => (
                    <ListRow
                        key={bound}
                        label={label}
                        value={formatFullDate(period[bound])}
                        icon="calendar-outline"
                        onPress={() => setEditedBound(bound)}
                    />
                ))}
            </ListGroup>
            {editedBound && (
                <DateSheet
                    title={BOUND_TEXTS[editedBound].sheetTitle}
                    today={today}
                    lastDate={lastDate}
                    initialDate={period[editedBound]}
                    onSelect={(date) => onChange(setPeriodBound(period, editedBound, date))}
                    onClose={() => setEditedBound(null)}
                />
            )}
        </>
    );
};

export default PeriodFields;
