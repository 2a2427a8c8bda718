import { useCallback, useState } from 'react';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Text from '../../components/base/Text';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import { useStores } from '../../context/StoresContext';
import { useAction, useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { hasDoneSet } from '../../training/session/sets';
import { formatFullDate } from '../../utils/dates';
import LiftPickerSheet from '../exercises/LiftPickerSheet';
import DiscardGuard, { leaveAfterSave } from '../root/DiscardGuard';
import DraftExerciseCard from './DraftExerciseCard';

const DraftEditor = ({ navigation, initialDraft, isNew }) => {
    const { history } = useStores();
    const [editedDraft, setDraft] = useState(null);
    const [isPickingLift, setIsPickingLift] = useState(false);
    // A refetch builds a new draft with a new id; saving twice must store one session.
    const [uneditedDraft] = useState(initialDraft);
    const draft = editedDraft ?? uneditedDraft;

    const liftAddition = useAction(async (exercise) => setDraft(await history.addExerciseToDraft(draft, exercise)));
    const save = useSubmit(async () => {
        await history.saveDraft(draft);
        leaveAfterSave(navigation);
    });

    return (
        <Screen
            overline={formatFullDate(draft.date)}
            title={isNew ? 'Add a session' : 'Edit session'}
            onBack={navigation.goBack}
            footer={<SubmitButton label="Save session" submission={save} />}
        >
            <Text color="inkSoft">{isNew && 'These are your usual lifts. '}Tap a set to change it.</Text>
            {draft.exercises
                .filter((exercise) => exercise.block === 'lift' || hasDoneSet(exercise))
                .map((exercise) => (
                    <DraftExerciseCard key={exercise.id} draft={draft} sessionExercise={exercise} onChange={setDraft} />
                ))}
            <ErrorNotice error={liftAddition.error} />
            <Button label="Add a lift" icon="add" variant="secondary" onPress={() => setIsPickingLift(true)} />
            {isPickingLift && (
                <LiftPickerSheet
                    title="Add a lift"
                    excludedIds={draft.exercises.map(({ exerciseId }) => exerciseId)}
                    onSelect={liftAddition.run}
                    onClose={() => setIsPickingLift(false)}
                />
            )}
            <DiscardGuard hasChanges={editedDraft !== null} />
        </Screen>
    );
};

/** Edits the session `sessionId`, or adds one on `date`. */
const EditSessionScreen = ({ navigation, route }) => {
    const { sessionId, date } = route.params;
    const { history } = useStores();
    const query = useQuery(
        useCallback(
            async () => (sessionId ? (await history.loadSession(sessionId)).session : history.prepareDraft(date)),
            [history, sessionId, date],
        ),
    );

    if (query.data) return <DraftEditor navigation={navigation} initialDraft={query.data} isNew={!sessionId} />;
    return <PendingScreen query={query} onBack={navigation.goBack} />;
};

export default EditSessionScreen;
