import { drawEffortDial, drawProgressionSteps } from '../closeUps/diagrams.mjs';
import { drawBagHold, drawBandHold, drawDumbbellHold } from '../closeUps/holds.mjs';
import { PALETTE, tintColor } from '../drawing/palette.mjs';
import { strokePath, transformGroup } from '../drawing/svg.mjs';
import { PLANTED_FOOT, STANDING_HIP } from '../rig/stances.mjs';
import { drawArrow } from '../scene/guides.mjs';

const AIR_COLOR = tintColor(PALETTE.denim, 0.15);
// In the frame of the head. Inhaled air converges on the nose, and exhaled air fans out from the mouth.
const INHALE_PATH = 'M38 10Q27 3 17 2M20.6 5.2L17 2L21.2-.4M41-2H24M38-14Q27-7 17-6M21.2-3.6L17-6L20.6-9.2';
const EXHALE_PATH =
    'M15-3Q26-2 34 1C40 3.5 37 10 33 7.5M16-5.5H48M44.4-2.6L48-5.5L44.4-8.4M15-8Q26-9 34-12C40-14.5 37-21 33-18.5';

const createAirflow =
    (path) =>
    ({ head, headAngle }) => ({
        foreground: transformGroup({ position: head, angle: headAngle }, strokePath(path, AIR_COLOR, 1.5)),
    });

const HANDS_ON_WAIST = { torsoPosition: [3, 17], pole: [-1, 0, 0.9], shape: 'open' };

export const POSES = {
    'lesson-hold-dumbbell': {
        description:
            'A close-up of a hand holding a dumbbell by the middle of its handle. Four fingers wrap round it, the thumb closes from the other side, and the wrist is in line with the forearm.',
        woman: 'croppedHair',
        drawCloseUp: drawDumbbellHold,
    },
    'lesson-hold-band': {
        description:
            'A woman stands on the middle of a long band. A close-up shows one end lying flat across her palm, with her fingers and thumb closed over it and her wrist straight.',
        woman: 'silverBob',
        drawCloseUp: drawBandHold,
    },
    'lesson-hold-bag': {
        description:
            'A woman stands tall with a loaded bag by her side. A close-up shows the handles deep in her hand, with her fingers and thumb closed round them and her wrist straight.',
        woman: 'grayCurls',
        drawCloseUp: drawBagHold,
    },
    'lesson-breathing': {
        description:
            'With her hands on her waist, a woman breathes in as she lowers into a shallow squat. She breathes out as she stands up.',
        woman: 'croppedHair',
        motion: 'hold',
        props: [createAirflow(EXHALE_PATH)],
        start: { position: STANDING_HIP, feet: PLANTED_FOOT, hands: HANDS_ON_WAIST },
        end: {},
        startPanel: {
            props: [createAirflow(INHALE_PATH)],
            pose: { position: [-15, 68], lean: 30, neckFlexion: -22, feet: PLANTED_FOOT, hands: HANDS_ON_WAIST },
        },
        arrows: [{ from: [-40, 88], to: [-40, 60] }],
        drawCue: () => drawArrow({ from: [-24, 58], to: [-24, 86] }),
    },
    'lesson-effort': {
        description:
            'A woman lifts two dumbbells beside a dial with three zones, for Easy, Right and Hard. The needle points to the middle zone, which has a tick.',
        woman: 'darkBun',
        drawCloseUp: drawEffortDial,
    },
    'lesson-progression': {
        description:
            'A woman stands with her hands on her hips beside three rising steps. Each step holds a slightly bigger dumbbell than the one before.',
        woman: 'grayCurls',
        drawCloseUp: drawProgressionSteps,
    },
};
