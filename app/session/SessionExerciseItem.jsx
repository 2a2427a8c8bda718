import { memo } from 'react';
import { View } from 'react-native';
import { useSessionState } from '../../context/StoresContext';
import FoldedExercise from './FoldedExercise';
import OpenExercise from './OpenExercise';

const SessionExerciseItem = ({ id, isOpen, isJustFinished, onOpen, onFinished, onPositioned }) => {
    const sessionExercise = useSessionState(({ session }) => session?.exercises.find((exercise) => exercise.id === id));
    if (!sessionExercise) return null;
    return (
        <View onLayout={(event) => onPositioned(id, event.nativeEvent.layout.y)}>
            {isOpen ? (
                <OpenExercise sessionExercise={sessionExercise} onFinished={() => onFinished(id)} onSwapped={onOpen} />
            ) : (
                <FoldedExercise
                    sessionExercise={sessionExercise}
                    isJustFinished={isJustFinished}
                    onOpen={() => onOpen(id)}
                />
            )}
        </View>
    );
};

export default memo(SessionExerciseItem);
