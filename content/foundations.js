import {
    BAG_LESSON,
    BAND_LESSON,
    BREATHING_LESSON,
    DUMBBELL_LESSON,
    EFFORT_LESSON,
    HINGE_LESSON,
    PROGRESSION_LESSON,
    SQUAT_LESSON,
} from './lessons';
import { PROGRAM } from './program';

// Lift state is keyed by exercise id, so sharing the main track's 'new' slots carries the loads over.
const { squat, push, hinge, pull, carry, core } = PROGRAM.lifts;

const GRIP_SLOT = ['dumbbell-hold', 'band-hold', 'bag-hold'];

/**
 * The lesson's lift is the first slot of its session, because Low energy drops the fifth.
 *
 * @type {import('./shapes').FoundationsSession[]}
 */
export const FOUNDATIONS_SESSIONS = [
    {
        number: 1,
        title: 'Grip and carry',
        lessons: [DUMBBELL_LESSON, BAND_LESSON, BAG_LESSON],
        lifts: [GRIP_SLOT, carry.new, ['sit-to-stand'], ['wall-push-up']],
    },
    {
        number: 2,
        title: 'The squat',
        lessons: [SQUAT_LESSON],
        lifts: [squat.new, push.new, ['glute-bridge'], pull.new],
    },
    {
        number: 3,
        title: 'The hinge',
        lessons: [HINGE_LESSON],
        lifts: [['wall-tap-hinge'], hinge.new, squat.new, pull.new, carry.new],
    },
    {
        number: 4,
        title: 'Breathing and bracing',
        lessons: [BREATHING_LESSON],
        lifts: [['heel-slide'], squat.new, push.new, hinge.new, pull.new],
    },
    {
        number: 5,
        title: 'Judging your effort',
        lessons: [EFFORT_LESSON],
        lifts: [squat.new, push.new, hinge.new, pull.new, carry.new],
    },
    {
        number: 6,
        title: 'Getting stronger',
        lessons: [PROGRESSION_LESSON],
        lifts: [squat.new, push.new, hinge.new, pull.new, core.new],
    },
];
