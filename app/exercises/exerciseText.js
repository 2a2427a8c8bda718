import { BLOCK_LABELS, JOINT_LABELS, PATTERN_LABELS } from '../../constants/labels';
import { CATALOGUE } from '../../content/catalogue';
import { getRequiredEquipment, getSparedJoints } from '../../training/planning/eligibility';
import { formatList } from '../../utils/text';

export const REQUIRED_EQUIPMENT_LABELS = { none: 'Bodyweight', dumbbells: 'Dumbbells', bands: 'Bands', gym: 'Gym' };

export const getExerciseName = ({ exerciseId, importedName }) =>
    CATALOGUE.exercisesById.get(exerciseId)?.name ?? importedName;

export const formatJoints = (joints) => formatList(joints.map((joint) => JOINT_LABELS[joint].toLowerCase()));

export const describeSparedJoints = (exercise) => {
    const joints = getSparedJoints(exercise);
    return joints.length > 0 ? `Spares the ${formatJoints(joints)}` : `Works the ${formatJoints(exercise.jointStress)}`;
};

/** "Squat · Dumbbells" or "Warm-up · Bodyweight" */
export const describeExerciseKind = (exercise) => {
    const kind = exercise.block === 'lift' ? PATTERN_LABELS[exercise.pattern] : BLOCK_LABELS[exercise.block];
    return `${kind} · ${REQUIRED_EQUIPMENT_LABELS[getRequiredEquipment(exercise)]}`;
};
