import { EQUIPMENT_TYPES, EXPERIENCE_LEVELS } from '../../constants/domain';

// `jointStress` has no default: an omitted value must not read as "spares every joint".
const BODYWEIGHT_LIFT_DEFAULTS = {
    block: 'lift',
    equipment: EQUIPMENT_TYPES,
    easierId: null,
    harderId: null,
    measure: 'reps',
    isPerSide: false,
    loadType: 'bodyweight',
    implement: null,
    loadRange: null,
    firstLoads: null,
    householdLoad: null,
    fixedReps: null,
    impactStage: null,
};

/** @returns {import('../shapes').Exercise} */
export const defineExercise = (fields) => ({ ...BODYWEIGHT_LIFT_DEFAULTS, imageKey: fields.id, ...fields });

// Every first-load array in the catalogue is ordered [new, some, regular].
const keyByExperience = (loads) =>
    Object.fromEntries(EXPERIENCE_LEVELS.map((experience, index) => [experience, loads[index]]));

const defineWeightLoad = ({ kg, lb }) => ({
    loadType: 'kg',
    firstLoads: { kg: keyByExperience(kg), lb: keyByExperience(lb) },
});

/** Load fields for `implement` 'dumbbell' or 'dumbbellPair'. `firstLoads` are per dumbbell. */
export const defineDumbbellLoad = (implement, firstLoads) => ({
    ...defineWeightLoad(firstLoads),
    equipment: ['dumbbells', 'gym'],
    implement,
});

/** Load fields for `implement` 'machine' or 'barbell'. The exercise also sets `loadRange`. */
export const defineGymLoad = (implement, firstLoads) => ({
    ...defineWeightLoad(firstLoads),
    equipment: ['gym'],
    implement,
});

/** Load fields for a band exercise. Rank 1 is the lightest band. */
export const defineBandLoad = (firstRanks) => ({
    loadType: 'band',
    firstLoads: { rank: keyByExperience(firstRanks) },
    equipment: ['bands'],
});
