import { useCallback } from 'react';
import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import { useProfile, useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { formatSet } from '../../utils/setText';
import { formatCount } from '../../utils/text';
import { getExerciseName } from '../exercises/exerciseText';

/** Has its own query because it reads each lift's whole history, which the rest of the screen should not wait for. */
const PersonalBests = ({ sessionId }) => {
    const { history } = useStores();
    const profile = useProfile();
    const { data: bests = [] } = useQuery(
        useCallback(() => history.loadPersonalBests(sessionId), [history, sessionId]),
    );

    if (bests.length === 0) return null;
    return (
        <Card background="ochreWash">
            <MediaRow
                leading={<IconBadge icon="trophy" tone="ochre" isFilled />}
                title={formatCount(bests.length, 'personal best')}
                titleColor="ochre"
            >
                {bests.map((best) => (
                    <Text key={best.exerciseId} variant="small">
                        {getExerciseName(best)}: {formatSet(best, best, profile)}
                    </Text>
                ))}
            </MediaRow>
        </Card>
    );
};

export default PersonalBests;
