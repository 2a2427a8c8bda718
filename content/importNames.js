/**
 * Names in Strong and Hevy exports for the same lift with the same implement, by exercise id. Model-labelled.
 * An exercise's own name with its implement, such as "Romanian Deadlift (Dumbbell)", matches without an entry.
 */
export const IMPORT_NAMES = {
    'bodyweight-squat': ['Air Squat'],
    'goblet-squat': ['Goblet Squat'],
    'leg-press': ['Leg Press', 'Seated Leg Press (Machine)', 'Leg Press Horizontal (Machine)'],
    'barbell-back-squat': ['Squat (Barbell)'],
    'single-leg-bridge': ['Single Leg Bridge', 'Single Leg Glute Bridge'],
    'romanian-deadlift': ['RDL (Dumbbell)'],
    'barbell-romanian-deadlift': ['RDL (Barbell)'],
    'knee-push-up': ['Push Up (Knees)', 'Knee Push Up'],
    'push-up': ['Press Up'],
    'overhead-press': ['Shoulder Press (Dumbbell)'],
    'band-overhead-press': ['Overhead Press (Band)', 'Shoulder Press (Band)'],
    'machine-shoulder-press': ['Seated Shoulder Press (Machine)'],
    'one-arm-row': ['Dumbbell Row', 'Bent Over One Arm Row (Dumbbell)', 'Single Arm Row (Dumbbell)'],
    'seated-cable-row': ['Seated Cable Row - V Grip (Cable)'],
    'lat-pulldown': ['Lat Pulldown', 'Lat Pulldown (Cable)'],
    'barbell-row': ['Bent Over Row (Barbell)'],
    'farmer-carry': ["Farmer's Walk (Dumbbell)", "Farmer's Carry (Dumbbell)"],
    'forearm-plank': ['Plank'],
};
