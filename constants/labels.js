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
export const EXPERIENCE_LABELS = { new: 'New to lifting', some: 'Some experience', regular: 'I lift regularly' };
export const IMPACT_LABELS = { standard: 'Standard', heelDropsOnly: 'Heel drops only', off: 'Off' };
export const LEVEL_LABELS = { 1: 'Beginner', 2: 'Intermediate', 3: 'Advanced' };

/** The words for the values 1 to 5 of each check-in scale. */
export const CHECK_IN_SCALES = {
    sleep: { label: 'Sleep', words: ['Poor', 'Not great', 'Okay', 'Good', 'Great'] },
    mood: { label: 'Mood', words: ['Poor', 'Not great', 'Okay', 'Good', 'Great'] },
    joints: { label: 'Joint pain', words: ['No pain', 'Mild', 'Moderate', 'Strong', 'Severe'] },
};

export const MUSCLE_LABELS = {
    abs: 'stomach',
    adductors: 'inner thighs',
    biceps: 'front of the arms',
    calves: 'calves',
    chest: 'chest',
    deltoids: 'shoulders',
    forearm: 'grip',
    gluteal: 'buttocks',
    hamstring: 'back of the thighs',
    'lower-back': 'lower back',
    obliques: 'sides of the waist',
    quadriceps: 'front of the thighs',
    tibialis: 'shins',
    trapezius: 'top of the shoulders',
    triceps: 'back of the arms',
    'upper-back': 'upper back',
};
