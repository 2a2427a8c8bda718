import { useCallback } from 'react';
import IconButton from '../../components/controls/IconButton';
import Notice from '../../components/feedback/Notice';
import QueryResult from '../../components/feedback/QueryResult';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import DayMarks from '../../components/calendar/DayMarks';
import WeekOverview from '../../components/calendar/WeekOverview';
import { useServices } from '../../context/ServicesContext';
import { useAccessLevel, useStores, useToday } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { getWeekHeadline } from '../../training/week';
import { formatLongDate } from '../../utils/dates';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import BenchmarkOffer from '../benchmarks/BenchmarkOffer';
import CheckInCard from '../checkIn/CheckInCard';
import SessionEntry from '../planning/SessionEntry';
import StepsCard from '../steps/StepsCard';

const getGreeting = (hour) => {
    if (hour < 12) return 'Good morning';
    return hour < 18 ? 'Good afternoon' : 'Good evening';
};

const HomeScreen = ({ navigation }) => {
    const { clock } = useServices();
    const { plan, steps, checkIns, benchmarks } = useStores();
    const today = useToday();
    const accessLevel = useAccessLevel();
    const navigateAsSubscriber = useSubscriberNavigation();

    const query = useQuery(
        useCallback(async () => {
            const [week, context, [stepDay], checkIn, offerContext] = await Promise.all([
                plan.loadWeek(today),
                plan.loadContext(today),
                steps.loadStepDays({ from: today, to: today }),
                checkIns.loadCheckIn(today),
                benchmarks.loadOfferContext(),
            ]);
            return { week, context, stepDay, checkIn, offerContext };
        }, [plan, steps, checkIns, benchmarks, today]),
    );

    return (
        <Screen
            hasTabBar
            overline={formatLongDate(today)}
            title={getGreeting(clock.now().getHours())}
            action={
                <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
            }
        >
            {accessLevel === 'lapsed' && (
                <Notice
                    icon="lock-closed-outline"
                    message="Your subscription has ended. Progress and your past sessions stay open."
                />
            )}
            <QueryResult query={query} placeholderHeight={340}>
                {({ week, context, stepDay, checkIn, offerContext }) => (
                    <>
                        <Card>
                            <WeekOverview week={week} headline={getWeekHeadline(week)} />
                            <DayMarks days={week.days} today={today} />
                            <SessionEntry context={context} />
                        </Card>
                        <StepsCard stepDay={stepDay} onPress={() => navigateAsSubscriber('Steps')} />
                        <CheckInCard checkIn={checkIn} onPress={() => navigateAsSubscriber('CheckIn')} />
                        <BenchmarkOffer offerContext={offerContext} />
                    </>
                )}
            </QueryResult>
        </Screen>
    );
};

export default HomeScreen;
