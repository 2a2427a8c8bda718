import { createDumbbells } from '../props/dumbbells.mjs';
import { createChair } from '../props/furniture.mjs';
import { STAIR, createStairs, createWall } from '../props/room.mjs';
import { PLANTED_FOOT, RELAXED_HAND, STANDING_HIP } from '../rig/stances.mjs';
import { CUES } from '../scene/guides.mjs';

const REAR_FOOT_POSITION = [-87, 0];
const SPLIT_TOP = {
    position: [-32, 77],
    lean: 5,
    neckFlexion: -3,
    nearFoot: PLANTED_FOOT,
    farFoot: { position: REAR_FOOT_POSITION, pitch: 46 },
};
const SPLIT_BOTTOM = { ...SPLIT_TOP, position: [-35, 53], farFoot: { position: REAR_FOOT_POSITION, pitch: 66 } };
const SIDE_HAND_ON_HIP = { torsoPosition: [3, 11, 2], pole: [-1, 0, 0.8] };

export const POSES = {
    'step-up': {
        description:
            'A woman faces the stairs with one hand on the rail and one whole foot on the bottom stair. She leans forward slightly and presses through that foot until she is standing on the stair.',
        woman: 'croppedHair',
        props: [createStairs({ left: 24 })],
        start: {
            position: [10, 85.5],
            lean: 10,
            neckFlexion: -4,
            nearFoot: { position: [32, STAIR.rise] },
            farFoot: PLANTED_FOOT,
            nearHand: RELAXED_HAND,
            farHand: { position: [58, 112.5, -12] },
        },
        via: [
            { position: [24, 89], lean: 18, farFoot: { position: [0, 0], pitch: 30 } },
            { position: [29, 101], lean: 11, farFoot: { position: [4, 22], pitch: 22 } },
        ],
        end: { position: [34, 104.35], lean: 0, neckFlexion: 0, farFoot: { position: [35, STAIR.rise] } },
        arrows: [{ from: [-18, 96], to: [-8, 128], curvature: 3 }],
    },
    'split-squat': {
        description:
            'A woman stands in a long stride with her back heel lifted and one hand on the back of a chair beside her. She bends both knees and sinks straight down until her back knee is just above the floor.',
        woman: 'croppedHair',
        props: [createChair({ x: 16 })],
        endOffset: [152, 0],
        start: { ...SPLIT_TOP, nearHand: RELAXED_HAND, farHand: { position: [12, 94, -16] } },
        end: SPLIT_BOTTOM,
        arrows: [{ from: [-66, 100], to: [-66, 72] }],
        drawCue: CUES.straightBack,
    },
    'reverse-lunge': {
        description:
            'A woman stands with her hands on her hips and a wall within reach. She takes a long step back onto the ball of one foot and bends both knees until the back one hovers above the floor.',
        woman: 'darkBun',
        isDynamic: true,
        props: [createWall({ x: 40, height: 166 })],
        start: { position: STANDING_HIP, feet: PLANTED_FOOT, hands: SIDE_HAND_ON_HIP },
        via: [
            { position: [-7, 83], lean: 9, neckFlexion: -4, farFoot: { position: [-40, 7], pitch: 28 } },
            { ...SPLIT_TOP, position: [-28, 74], lean: 12, neckFlexion: -6 },
        ],
        end: { ...SPLIT_BOTTOM, lean: 10, neckFlexion: -6 },
        arrows: [{ from: [-16, 18], to: [-38, 12], curvature: -4 }],
    },
    'dumbbell-split-squat': {
        description:
            'A woman stands in a long stride with her back heel lifted and a dumbbell hanging from each hand. She bends both knees and sinks straight down until her back knee is just above the floor.',
        woman: 'silverBob',
        props: [createDumbbells()],
        start: { ...SPLIT_TOP, hands: { angles: [-3, 0] } },
        end: SPLIT_BOTTOM,
        arrows: [{ from: [-62, 104], to: [-62, 76] }],
        drawCue: CUES.straightBack,
    },
};
