import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import EmptyState from '../../components/feedback/EmptyState';
import QueryResult from '../../components/feedback/QueryResult';
import Column from '../../components/layout/Column';
import LinkCard from '../../components/layout/LinkCard';
import ListScreen from '../../components/layout/ListScreen';
import SectionTitle from '../../components/layout/SectionTitle';
import { useProfile, useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { formatDate, formatLongDate, getMonthStart } from '../../utils/dates';
import { describeSessionKind, getSessionTitle } from '../../utils/sessionText';
import { formatVolume } from '../../utils/setText';
import { formatCount } from '../../utils/text';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';

const FIRST_PAGE_SIZE = 20;

/** A ListScreen of past sessions by month, which loads more as she scrolls. */
const SessionListScreen = (screenProps) => {
    const navigation = useNavigation();
    const navigateAsSubscriber = useSubscriberNavigation();
    const { history } = useStores();
    const { units } = useProfile();
    const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
    const query = useQuery(useCallback(() => history.loadPastSessions(limit), [history, limit]));
    const sessions = query.data ?? [];

    const renderSession = ({ item: session, index }) => {
        const startsMonth = index === 0 || getMonthStart(sessions[index - 1].date) !== getMonthStart(session.date);
        const totals = [
            formatCount(session.setCount, 'set'),
            session.volumeKg > 0 && formatVolume(session.volumeKg, units),
        ];
        return (
            <Column gap="m">
                {startsMonth && <SectionTitle>{formatDate(session.date, 'MMMM yyyy')}</SectionTitle>}
                <LinkCard
                    leading={<IconBadge icon="barbell" isFilled={session.status === 'completed'} />}
                    title={formatLongDate(session.date)}
                    detail={`${getSessionTitle(session)} · ${describeSessionKind(session)}`}
                    onPress={() => navigation.navigate('PastSession', { sessionId: session.id })}
                >
                    <Text variant="small" color="inkSoft">
                        {totals.filter(Boolean).join(' · ')}
                    </Text>
                </LinkCard>
            </Column>
        );
    };

    return (
        <ListScreen
            data={sessions}
            renderItem={renderSession}
            initialNumToRender={3}
            onEndReached={() => sessions.length === limit && setLimit(limit * 2)}
            ListEmptyComponent={
                <QueryResult query={query}>
                    {() => (
                        <EmptyState
                            icon="time-outline"
                            title="No sessions yet"
                            message="Each session that you finish will be listed here."
                            actionLabel="Import from Strong or Hevy"
                            onAction={() => navigateAsSubscriber('Import')}
                        />
                    )}
                </QueryResult>
            }
            {...screenProps}
        />
    );
};

export default SessionListScreen;
