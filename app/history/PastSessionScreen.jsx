import { useCallback, useState } from 'react';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import DoneSetsCard from '../../components/session/DoneSetsCard';
import SessionTotals from '../../components/session/SessionTotals';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useProfile, useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { affectsProgression } from '../../training/loads/revision';
import { hasDoneSet } from '../../training/session/sets';
import { formatFullDate } from '../../utils/dates';
import { describeSessionKind, getSessionTitle } from '../../utils/sessionText';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import { getExerciseName } from '../exercises/exerciseText';
import PersonalBests from '../summary/PersonalBests';

const PastSessionScreen = ({ navigation, route }) => {
    const { sessionId } = route.params;
    const { history } = useStores();
    const profile = useProfile();
    const navigateAsSubscriber = useSubscriberNavigation();
    const [isDeleting, setIsDeleting] = useState(false);
    const query = useQuery(useCallback(() => history.loadSession(sessionId), [history, sessionId]));

    if (!query.data) return <PendingScreen query={query} onBack={navigation.goBack} />;

    const { session, totals } = query.data;
    const deleteSession = async () => {
        await history.removeSession(sessionId);
        navigation.goBack();
    };

    return (
        <Screen
            overline={`${formatFullDate(session.date)} · ${describeSessionKind(session)}`}
            title={getSessionTitle(session)}
            onBack={navigation.goBack}
            action={
                <IconButton
                    icon="create-outline"
                    label="Edit session"
                    onPress={() => navigateAsSubscriber('EditSession', { sessionId })}
                />
            }
        >
            <SessionTotals session={session} totals={totals} units={profile.units} />
            <PersonalBests sessionId={sessionId} />
            {session.exercises.filter(hasDoneSet).map((exercise) => (
                <DoneSetsCard
                    key={exercise.id}
                    title={getExerciseName(exercise)}
                    sets={exercise.sets.filter((set) => set.done)}
                    exercise={exercise}
                    profile={profile}
                />
            ))}
            <Button
                label="Delete session"
                icon="trash-outline"
                variant="plainDanger"
                onPress={() => setIsDeleting(true)}
            />
            {isDeleting && (
                <ConfirmSheet
                    title="Delete this session?"
                    message={`It leaves your history and charts for good.${affectsProgression(session) ? ' Any lift that you have not done since goes back to where it stood before.' : ''}`}
                    confirmLabel="Delete"
                    isDestructive
                    onConfirm={deleteSession}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </Screen>
    );
};

export default PastSessionScreen;
