import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import SubmitButton from '../../components/controls/SubmitButton';
import Notice from '../../components/feedback/Notice';
import QueryResult from '../../components/feedback/QueryResult';
import Screen from '../../components/layout/Screen';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { formatLongDate } from '../../utils/dates';
import CheckInFields from '../checkIn/CheckInFields';
import { useCheckInForm } from '../checkIn/useCheckInForm';

/** The date on which she arrived at this screen. It does not move at midnight while she is looking at the form. */
const useArrivalDate = () => {
    const { system } = useServices();
    const { getToday } = useStores().day;
    const [date, setDate] = useState(getToday);
    useFocusEffect(
        useCallback(() => {
            setDate(getToday());
            return system.subscribeToForeground(() => setDate(getToday()));
        }, [system, getToday]),
    );
    return date;
};

const CheckInScreen = ({ navigation }) => {
    const { checkIns } = useStores();
    const date = useArrivalDate();
    const query = useQuery(useCallback(() => checkIns.loadCheckIn(date), [checkIns, date]));
    const checkIn = query.data?.date === date ? query.data : null;
    const checkInForm = useCheckInForm({ date, checkIn, onSaved: () => navigation.navigate('Home') });

    return (
        <Screen
            hasTabBar
            overline={formatLongDate(checkInForm.form.date)}
            title="Check-in"
            action={
                <IconButton
                    icon="calendar-outline"
                    label="Check-in history"
                    onPress={() => navigation.navigate('CheckInHistory')}
                />
            }
        >
            <QueryResult query={query} placeholderHeight={400}>
                {() => (
                    <>
                        {checkIn && (
                            <Notice
                                tone="plum"
                                icon="create-outline"
                                message="You have checked in today. You can edit it here."
                            />
                        )}
                        <CheckInFields checkInForm={checkInForm} />
                        <SubmitButton
                            label={checkIn ? 'Save changes' : 'Save check-in'}
                            submission={checkInForm.submission}
                        />
                    </>
                )}
            </QueryResult>
        </Screen>
    );
};

export default CheckInScreen;
