/**
 * Each lift slot is ordered gym, dumbbells, bands, bodyweight: the first equipment match has the widest load range.
 *
 * @type {import('./shapes').Program}
 */
export const PROGRAM = {
    warmUp: [['march-on-the-spot'], ['hinge-and-open'], ['one-leg-stand']],
    impact: {
        0: [['slow-heel-raise']],
        1: [['heel-drop']],
        2: [['firm-heel-drop'], ['stomp']],
    },
    lifts: {
        squat: {
            new: ['leg-press', 'goblet-squat', 'band-squat', 'sit-to-stand'],
            some: ['leg-press', 'goblet-squat', 'band-squat', 'bodyweight-squat'],
            regular: ['barbell-back-squat', 'goblet-squat', 'band-squat', 'split-squat'],
        },
        // No slot uses dumbbell-bench-press: the 'dumbbells' equipment value does not imply a bench.
        push: {
            new: ['machine-chest-press', 'floor-press', 'band-chest-press', 'wall-push-up'],
            some: ['machine-chest-press', 'floor-press', 'band-chest-press', 'counter-push-up'],
            regular: ['barbell-bench-press', 'overhead-press', 'band-chest-press', 'knee-push-up'],
        },
        hinge: {
            new: ['cable-pull-through', 'dumbbell-deadlift', 'band-deadlift', 'glute-bridge'],
            some: ['romanian-deadlift', 'band-deadlift', 'single-leg-hinge'],
            regular: ['barbell-deadlift', 'romanian-deadlift', 'band-deadlift', 'single-leg-bridge'],
        },
        // No slot uses barbell-row: after the back squat and the deadlift it would be a third lower-back load.
        pull: {
            new: ['seated-cable-row', 'one-arm-row', 'band-row', 'bag-row'],
            some: ['seated-cable-row', 'one-arm-row', 'band-row', 'bag-row'],
            regular: ['lat-pulldown', 'one-arm-row', 'band-row', 'backpack-row'],
        },
        carry: {
            new: ['farmer-carry', 'bag-carry'],
            some: ['farmer-carry', 'bag-carry'],
            regular: ['suitcase-carry', 'one-bag-carry'],
        },
        core: {
            new: ['bird-dog'],
            some: ['dead-bug'],
            regular: ['forearm-plank'],
        },
    },
    coolDown: [['hip-flexor-stretch'], ['chest-opener']],
};
