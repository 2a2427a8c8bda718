import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

// Only the time is used. No zone changes its clocks on this date.
const REFERENCE_DATE = '2025-01-15';

/** The platform's time picker: a wheel that stays in place on iOS, and a dialog that closes itself on Android. */
const TimePicker = ({ time, onChange, onClose }) => {
    const isDialog = Platform.OS === 'android';
    const changeTime = (event, date) => {
        onChange(format(date, 'HH:mm'));
        if (isDialog) onClose();
    };
    return (
        <DateTimePicker
            mode="time"
            display={isDialog ? 'default' : 'spinner'}
            value={parseISO(`${REFERENCE_DATE}T${time}`)}
            onValueChange={changeTime}
            onDismiss={onClose}
        />
    );
};

export default TimePicker;
