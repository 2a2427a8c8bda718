import Text from '../../components/base/Text';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import QueryResult from '../../components/feedback/QueryResult';
import LinkCard from '../../components/layout/LinkCard';
import Screen from '../../components/layout/Screen';
import { CHECK_IN_SCALES } from '../../constants/labels';
import { useStores } from '../../context/StoresContext';
import { useMonthRecords } from '../../context/useMonthRecords';
import { formatDate, formatLongDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import CheckInSheet from './CheckInSheet';

const describeCheckIn = (checkIn) =>
    [
        ...Object.entries(CHECK_IN_SCALES).map(([scale, { label }]) => `${label} ${checkIn[scale]}`),
        formatCount(checkIn.hotFlashes, 'hot flash', 'hot flashes'),
    ].join(' · ');

const CheckInHistoryScreen = ({ navigation }) => {
    const { loadCheckIns } = useStores().checkIns;
    const { query, monthRecords, selection, selectDate, calendarProps } = useMonthRecords(loadCheckIns);

    return (
        <Screen
            overline={`${formatCount(monthRecords.length, 'check-in')} in ${formatDate(calendarProps.month, 'MMMM')}`}
            title="Check-in history"
            onBack={navigation.goBack}
        >
            <QueryResult query={query} placeholderHeight={360}>
                {() => <MonthCalendar markLabel="checked in" markColor="plum" {...calendarProps} />}
            </QueryResult>
            <Text variant="small" color="inkSoft" isCentered>
                Tap a day to add, edit or delete its check-in.
            </Text>
            {monthRecords.map((checkIn) => (
                <LinkCard
                    key={checkIn.date}
                    title={formatLongDate(checkIn.date)}
                    detail={describeCheckIn(checkIn)}
                    onPress={() => selectDate(checkIn.date)}
                >
                    {checkIn.note ? <Text>{checkIn.note}</Text> : null}
                </LinkCard>
            ))}
            {selection && (
                <CheckInSheet date={selection.date} checkIn={selection.record} onClose={() => selectDate(null)} />
            )}
        </Screen>
    );
};

export default CheckInHistoryScreen;
