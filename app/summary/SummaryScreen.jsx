import { useCallback, useState } from 'react';
import Button from '../../components/controls/Button';
import Notice from '../../components/feedback/Notice';
import QueryResult from '../../components/feedback/QueryResult';
import Card from '../../components/layout/Card';
import ListGroup from '../../components/layout/ListGroup';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import SessionTotals from '../../components/session/SessionTotals';
import WeekOverview from '../../components/calendar/WeekOverview';
import { useStores, useToday } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { listNextTime } from '../../training/loads/nextTime';
import { isMainTrackOffered } from '../../training/planning/foundations';
import { getWeekHeadline } from '../../training/week';
import { formatFullDate } from '../../utils/dates';
import MainTrackOffer from '../planning/MainTrackOffer';
import NextTimeRow from './NextTimeRow';
import PersonalBests from './PersonalBests';

const SummaryScreen = ({ navigation, route }) => {
    const { sessionId } = route.params;
    const { history, plan } = useStores();
    const today = useToday();
    const [isOfferDeclined, setIsOfferDeclined] = useState(false);

    const query = useQuery(
        useCallback(async () => {
            const [{ session, totals }, week, context] = await Promise.all([
                history.loadSession(sessionId),
                plan.loadWeek(today),
                plan.loadContext(today),
            ]);
            return { session, totals, week, context };
        }, [history, plan, sessionId, today]),
    );

    return (
        <Screen overline="Session saved" title="Well done" footer={<Button label="Done" onPress={navigation.goBack} />}>
            <QueryResult query={query} placeholderHeight={400}>
                {({ session, totals, week, context }) => (
                    <>
                        <SessionTotals session={session} totals={totals} units={context.profile.units} />
                        {isMainTrackOffered(context) && !isOfferDeclined && (
                            <MainTrackOffer onDecline={() => setIsOfferDeclined(true)} />
                        )}
                        {session.track === 'foundations' && context.profile.track === 'main' && (
                            <Notice
                                role="status"
                                icon="checkmark-circle"
                                message="You are on the main track from your next session."
                            />
                        )}
                        {session.weekStart === week.weekStart ? (
                            <Card>
                                <WeekOverview week={week} headline={getWeekHeadline(week)} />
                            </Card>
                        ) : (
                            <Notice
                                message={`This counts for the week of ${formatFullDate(session.weekStart)}, when you began it.`}
                            />
                        )}
                        <PersonalBests sessionId={sessionId} />
                        <SectionTitle>Next time</SectionTitle>
                        <ListGroup>
                            {listNextTime(session, context).map((nextTime) => (
                                <NextTimeRow
                                    key={nextTime.sessionExerciseId}
                                    sessionId={sessionId}
                                    nextTime={nextTime}
                                />
                            ))}
                        </ListGroup>
                    </>
                )}
            </QueryResult>
        </Screen>
    );
};

export default SummaryScreen;
