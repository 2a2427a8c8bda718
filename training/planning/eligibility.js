import { JOINTS } from '../../constants/domain';

export const matchesEquipment = (item, equipment) => item.equipment.some((type) => equipment.includes(type));

/** The least equipment that an exercise needs. */
export const getRequiredEquipment = ({ equipment }) =>
    ['none', 'dumbbells', 'bands', 'gym'].find((type) => equipment.includes(type));

export const isEligible = (exercise, { equipment, jointFlags }) =>
    matchesEquipment(exercise, equipment) && !exercise.jointStress.some((joint) => jointFlags.includes(joint));

export const getSparedJoints = (exercise) => JOINTS.filter((joint) => !exercise.jointStress.includes(joint));

export const getAlternatives = (exercise, catalogue) => exercise.altIds.map((id) => catalogue.exercisesById.get(id));

/**
 * The nearest eligible variant along the chain of easier or harder exercises, or null.
 * @param {'easierId'|'harderId'} linkField
 */
export const findVariant = (exercise, linkField, profile, catalogue) => {
    const variant = catalogue.exercisesById.get(exercise[linkField]);
    if (!variant) return null;
    return isEligible(variant, profile) ? variant : findVariant(variant, linkField, profile, catalogue);
};
