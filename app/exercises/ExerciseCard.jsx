import Picture from '../../components/base/Picture';
import LinkCard from '../../components/layout/LinkCard';
import { describeExerciseKind } from './exerciseText';

const ExerciseCard = ({ exercise, ...cardProps }) => (
    <LinkCard
        leading={<Picture imageKey={exercise.imageKey} isThumbnail />}
        title={exercise.name}
        detail={describeExerciseKind(exercise)}
        {...cardProps}
    />
);

export default ExerciseCard;
