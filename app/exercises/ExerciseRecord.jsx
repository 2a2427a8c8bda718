import { useCallback } from 'react';
import Text from '../../components/base/Text';
import QueryResult from '../../components/feedback/QueryResult';
import DoneSetsCard from '../../components/session/DoneSetsCard';
import { useProfile, useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { indexBy } from '../../utils/arrays';
import { formatFullDate } from '../../utils/dates';

const SESSION_LIMIT = 6;

/** Her latest sessions of one exercise. */
const ExerciseRecord = ({ exerciseId }) => {
    const { history } = useStores();
    const profile = useProfile();
    const query = useQuery(useCallback(() => history.loadRecentSets(exerciseId, SESSION_LIMIT), [history, exerciseId]));

    const renderSessions = (sets) => {
        if (sets.length === 0)
            return <Text color="inkSoft">Your sets will appear here once you have done this exercise.</Text>;
        return [...indexBy(sets, 'sessionId').values()].map((occurrence) => (
            <DoneSetsCard
                key={occurrence.sessionId}
                title={formatFullDate(occurrence.date)}
                sets={sets.filter((set) => set.sessionId === occurrence.sessionId)}
                exercise={occurrence}
                profile={profile}
            />
        ));
    };

    return <QueryResult query={query}>{renderSessions}</QueryResult>;
};

export default ExerciseRecord;
