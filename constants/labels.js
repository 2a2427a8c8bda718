export const EQUIPMENT_LABELS = { dumbbells: 'Dumbbells', bands: 'Resistance bands', gym: 'Gym', none: 'None' };
export const JOINT_LABELS = { knee: 'Knee', shoulder: 'Shoulder', wrist: 'Wrist', lowerBack: 'Lower back' };
export const ENERGY_LABELS = { low: 'Low', steady: 'Steady', strong: 'Strong' };
export const EFFORT_LABELS = { easy: 'Easy', right: 'Right', hard: 'Hard' };
export const BLOCK_LABELS = { warmUp: 'Warm-up', impact: 'Impact', lift: 'Lifts', coolDown: 'Cool-down' };
export const PATTERN_LABELS = {
    squat: 'Squat',
    hinge: 'Hinge',
    push: 'Push',
    pull: 'Pull',
    carry: 'Carry',
    impact: 'Impact',
    core: 'Core',
};
export const BENCHMARK_LABELS = { sitToStand30s: 'Sit-to-stand', wallPushups: 'Wall push-ups', plank: 'Plank' };
