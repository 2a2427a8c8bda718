import { checkPicture } from '../../scripts/pictures/checks/checkPicture.mjs';
import { PLANTED_FOOT, RELAXED_HAND, STANDING_HIP } from '../../scripts/pictures/rig/stances.mjs';
import { drawStillPanels } from '../../scripts/pictures/scene/scene.mjs';

const STANDING_POSE = { position: STANDING_HIP, feet: PLANTED_FOOT, hands: RELAXED_HAND };
const LEANING_PANEL = { pose: { ...STANDING_POSE, lean: 10 } };
const PICTURE = { description: 'A woman stands.', woman: 'darkBun', motion: 'hold', start: STANDING_POSE, end: {} };

test('startPanel replaces only the first panel', () => {
    const [defaultStart, defaultEnd] = drawStillPanels(PICTURE);

    const [start, end] = drawStillPanels({ ...PICTURE, startPanel: LEANING_PANEL });

    expect(start).not.toBe(defaultStart);
    expect(end).toBe(defaultEnd);
});

test('endPanel replaces only the second panel', () => {
    const [defaultStart, defaultEnd] = drawStillPanels(PICTURE);

    const [start, end] = drawStillPanels({ ...PICTURE, endPanel: LEANING_PANEL });

    expect(start).toBe(defaultStart);
    expect(end).not.toBe(defaultEnd);
});

test('an invalid pose in a replacement panel fails the checks', () => {
    const endPanel = { pose: { ...STANDING_POSE, neckFlexion: 80 } };

    expect(checkPicture({ ...PICTURE, endPanel })).toContainEqual(expect.stringContaining('neck is outside its range'));
});
