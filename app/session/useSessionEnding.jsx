import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Sheet from '../../components/sheets/Sheet';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { canFinishSession, countRemainingLiftSets } from '../../training/session/sets';
import { formatCount } from '../../utils/text';

const ABANDON_MESSAGE =
    'The sets that you ticked are kept. The session will not count towards your week, and your weights stay as they are.';

/** Finish and Abandon, with the `sheet` that asks or reports. The caller renders it. */
export const useSessionEnding = () => {
    const navigation = useNavigation();
    const sessionStore = useStores().session;
    const [prompt, setPrompt] = useState(null);
    const [dismissedError, setDismissedError] = useState(null);

    const finishSession = async (sessionId) => {
        await sessionStore.finishSession();
        navigation.popTo('Tabs', { screen: 'Home' });
        navigation.navigate('Summary', { sessionId });
    };
    const finish = useSubmit(finishSession);

    const abandonSession = async () => {
        await sessionStore.abandonSession();
        navigation.popTo('Tabs');
    };

    const promptToAbandon = (title, message) =>
        setPrompt({ title, message, confirmLabel: 'Abandon session', onConfirm: abandonSession });

    const requestFinish = () => {
        const session = sessionStore.getSession();
        if (!session) return;
        const remainingSetCount = countRemainingLiftSets(session.exercises);

        if (!canFinishSession(session.exercises)) {
            promptToAbandon(
                'No lifts ticked yet',
                'A session counts once one set of a lift is done. You can keep going, or leave it for another day.',
            );
        } else if (remainingSetCount > 0) {
            setPrompt({
                title: 'Finish here?',
                message: `Your plan has ${formatCount(remainingSetCount, 'more set')}. What you have done counts as a full session.`,
                confirmLabel: 'Finish now',
                onConfirm: () => finishSession(session.id),
            });
        } else {
            finish.run(session.id);
        }
    };

    const renderSheet = () => {
        if (prompt) return <ConfirmSheet cancelLabel="Keep going" onClose={() => setPrompt(null)} {...prompt} />;
        if (!finish.error || finish.error === dismissedError) return null;
        return (
            <Sheet title="Your session is still open" onClose={() => setDismissedError(finish.error)}>
                <ErrorNotice error={finish.error} />
                <Button label="Try again" onPress={requestFinish} />
            </Sheet>
        );
    };

    return {
        requestFinish,
        requestAbandon: () => promptToAbandon('Abandon this session?', ABANDON_MESSAGE),
        sheet: renderSheet(),
    };
};
