import { StyleSheet } from 'react-native';
import Picture from '../../components/base/Picture';
import Touchable from '../../components/base/Touchable';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import EffortChoice from '../../components/session/EffortChoice';
import { SPACE } from '../../constants/theme';
import { CATALOGUE } from '../../content/catalogue';
import { useProfile, useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';
import { isExerciseFinished, listSets } from '../../training/session/sets';
import { formatPrescription, formatSetName } from '../../utils/setText';
import { formatCount } from '../../utils/text';

/** One line. A lift that has just folded keeps its effort chips, so that she can still rate its last set. */
const FoldedExercise = ({ sessionExercise, isJustFinished, onOpen }) => {
    const { logSet } = useStores().session;
    const profile = useProfile();
    const exercise = CATALOGUE.exercisesById.get(sessionExercise.exerciseId);
    const sets = listSets(sessionExercise);
    const lastSet = sets.at(-1);
    const doneCount = sets.filter((set) => set.done).length;
    const isFinished = isExerciseFinished(sessionExercise);
    const rating = useAction((effort) => logSet(sessionExercise.id, lastSet.setNo, { effort }));

    const progressText = isFinished
        ? `${formatCount(doneCount, 'set')} done`
        : `${doneCount} of ${sets.length} sets done`;
    const detail = doneCount > 0 ? progressText : formatPrescription(sessionExercise, exercise, profile);
    return (
        <Card style={styles.card}>
            <Touchable aria-expanded={false} aria-label={`${exercise.name}, ${detail}`} onPress={onOpen}>
                <MediaRow
                    leading={<Picture imageKey={exercise.imageKey} isThumbnail />}
                    title={exercise.name}
                    detail={detail}
                    trailingIcon={isFinished ? 'checkmark-circle' : 'chevron-down'}
                    trailingColor={isFinished ? 'accent' : undefined}
                />
            </Touchable>
            {isJustFinished && sessionExercise.block === 'lift' && (
                <EffortChoice
                    caption="Last set"
                    setName={formatSetName(exercise.name, lastSet)}
                    effort={lastSet.effort}
                    onChange={rating.run}
                />
            )}
            <ErrorNotice error={rating.error} />
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: SPACE.m } });

export default FoldedExercise;
