import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import SetHeader from '../../components/session/SetHeader';
import SetLine from '../../components/session/SetLine';
import { CATALOGUE } from '../../content/catalogue';
import { useServices } from '../../context/ServicesContext';
import { useProfile, useSessionState, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { applySessionEquipment } from '../../training/planning/equipment';
import { isExerciseFinished, listSets } from '../../training/session/sets';
import { formatSetName, getSetAmount } from '../../utils/setText';
import ExerciseHeader from './ExerciseHeader';
import SetEditorSheet from './sheets/SetEditorSheet';
import SwapSheet from './sheets/SwapSheet';

const OpenExercise = ({ sessionExercise, onFinished, onSwapped }) => {
    const { id, exerciseId, block, loadType, measure } = sessionExercise;
    const navigation = useNavigation();
    const { feedback } = useServices();
    const { getSession, logSet, startSetTimer } = useStores().session;
    const profile = useProfile();
    const lastSets = useSessionState((state) => state.lastSets[exerciseId]) ?? [];
    const [lastTickedSetNo, setLastTickedSetNo] = useState(
        () => sessionExercise.sets.findLast((set) => set.done)?.setNo,
    );
    const [editedSet, setEditedSet] = useState(null);
    const [isSwapping, setIsSwapping] = useState(false);

    const exercise = CATALOGUE.exercisesById.get(exerciseId);
    const sets = listSets(sessionExercise);
    const remainingSets = sets.filter((set) => !set.done);
    const nextAmount = remainingSets[0] && getSetAmount(remainingSets[0], measure);
    const timerStart = useSubmit(() => startSetTimer(nextAmount));

    const saveSet = async ({ setNo }, changes) => {
        await logSet(id, setNo, changes);
        if (!changes.done) return;
        feedback.playTick();
        const isFinished = isExerciseFinished(getSession().exercises.find((other) => other.id === id));
        // The last set is rated on the folded card. Chips here would move from under her finger.
        setLastTickedSetNo(isFinished ? null : setNo);
        if (isFinished) onFinished();
    };

    return (
        <Card>
            <ExerciseHeader sessionExercise={sessionExercise} exercise={exercise} />
            <Column gap="xs">
                <SetHeader
                    loadType={loadType}
                    measure={measure}
                    units={profile.units}
                    hasLastTime={lastSets.length > 0}
                />
                {sets.map((set, index) => (
                    <SetLine
                        key={set.setNo}
                        setName={formatSetName(exercise.name, set)}
                        set={set}
                        lastSet={lastSets[index]}
                        loadType={loadType}
                        measure={measure}
                        profile={profile}
                        isEffortShown={block === 'lift' && set.done && set.setNo === lastTickedSetNo}
                        onDone={(done) => saveSet(set, { done })}
                        onRate={(effort) => saveSet(set, { effort })}
                        onEdit={() => setEditedSet(set)}
                    />
                ))}
            </Column>
            {measure === 'seconds' && nextAmount > 0 && (
                <SubmitButton
                    label={`Start a ${nextAmount}-second timer${exercise.isPerSide ? ' for one side' : ''}`}
                    icon="timer-outline"
                    variant="secondary"
                    submission={timerStart}
                />
            )}
            <Row isSpread gap="xs">
                {remainingSets.length > 0 && (
                    <Button
                        label="Swap"
                        aria-label={`Swap ${exercise.name}`}
                        icon="swap-horizontal"
                        variant="neutral"
                        isCompact
                        onPress={() => setIsSwapping(true)}
                    />
                )}
                <Button
                    label="When to stop"
                    variant="plain"
                    isCompact
                    onPress={() => navigation.navigate('Safety', { topic: 'warningSigns' })}
                />
            </Row>
            {editedSet && (
                <SetEditorSheet
                    sessionExercise={sessionExercise}
                    set={editedSet}
                    profile={applySessionEquipment(profile, getSession())}
                    onSave={(changes) => saveSet(editedSet, changes)}
                    onClose={() => setEditedSet(null)}
                />
            )}
            {isSwapping && (
                <SwapSheet
                    sessionExercise={sessionExercise}
                    onSwapped={onSwapped}
                    onClose={() => setIsSwapping(false)}
                />
            )}
        </Card>
    );
};

export default OpenExercise;
