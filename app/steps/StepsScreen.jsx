import Text from '../../components/base/Text';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import Button from '../../components/controls/Button';
import ListRow from '../../components/controls/ListRow';
import QueryResult from '../../components/feedback/QueryResult';
import ListGroup from '../../components/layout/ListGroup';
import Screen from '../../components/layout/Screen';
import { useProfile, useStores } from '../../context/StoresContext';
import { useMonthRecords } from '../../context/useMonthRecords';
import { formatDate, getMonthStart } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/text';
import StepEntrySheet from './StepEntrySheet';
import StepSyncSwitch from './StepSyncSwitch';

const StepsScreen = ({ navigation }) => {
    const { loadStepDays, setSyncEnabled } = useStores().steps;
    const { stepTarget, stepSync } = useProfile();
    const { query, monthRecords, selection, selectDate, calendarProps } = useMonthRecords(loadStepDays);

    const selectToday = () => {
        calendarProps.onMonthChange(getMonthStart(calendarProps.today));
        selectDate(calendarProps.today);
    };

    return (
        <Screen
            overline={`Target ${formatNumber(stepTarget)} a day`}
            title="Steps"
            onBack={navigation.goBack}
            footer={!stepSync && <Button label="Enter today’s steps" onPress={selectToday} />}
        >
            <Text color="inkSoft">
                Each day at your target adds half a session to your week, up to one session. Tap a day to enter its
                steps.
            </Text>
            <StepSyncSwitch isOn={stepSync} onChange={setSyncEnabled} />
            <QueryResult query={query} placeholderHeight={360}>
                {() => <MonthCalendar markLabel="has steps" markColor="ochreMark" {...calendarProps} />}
            </QueryResult>
            <ListGroup>
                {monthRecords.map(({ date, steps, source }) => (
                    <ListRow
                        key={date}
                        label={formatDate(date, 'EEE d MMM')}
                        value={formatCount(steps, 'step')}
                        icon={source === 'sync' ? 'lock-closed-outline' : 'create-outline'}
                        onPress={() => selectDate(date)}
                    />
                ))}
            </ListGroup>
            {selection && (
                <StepEntrySheet date={selection.date} stepDay={selection.record} onClose={() => selectDate(null)} />
            )}
        </Screen>
    );
};

export default StepsScreen;
