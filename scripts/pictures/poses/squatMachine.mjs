import { addVectors, subtractVectors } from '../drawing/geometry.mjs';
import { LEG_PRESS, createLegPress, getLegPressHeel } from '../props/legMachines.mjs';
import { FOOT } from '../rig/skeleton.mjs';

/** The machine and both poses. `seatX` is the hip's x, and the plate moves by `travel` centimeters. */
const createLegPressMotion = ({ seatX, heelOffset, travel }) => {
    const { hipHeight, lean, plateAngle, handleOffset } = LEG_PRESS;
    const position = [seatX, hipHeight];
    const createFoot = (offset, distance) => ({
        position: subtractVectors(getLegPressHeel(offset, distance), FOOT.heel),
        pitch: -plateAngle,
    });
    const createFeet = (distance) => ({
        nearFoot: createFoot(heelOffset, distance),
        farFoot: createFoot(heelOffset + 1.5, distance),
    });
    return {
        props: [createLegPress({ heelOffset })],
        start: {
            position,
            lean,
            neckFlexion: 11,
            hands: { position: addVectors(position, handleOffset) },
            ...createFeet(0),
        },
        end: createFeet(travel),
    };
};

export const POSES = {
    'short-range-leg-press': {
        description:
            'A woman sits in a leg press with the seat well back, her feet high on the plate and her knees only slightly bent. She presses the plate a short way, until her legs are almost straight.',
        woman: 'grayCurls',
        ...createLegPressMotion({ seatX: -12.5, heelOffset: -3, travel: 5 }),
        endOffset: [132, 0],
        arrows: [{ from: [60, 98], to: [70, 98] }],
    },
    'leg-press': {
        description:
            'A woman sits in a leg press with her back on the pad, her hands on the side handles and her knees at a right angle. She presses the plate away until her legs are almost straight.',
        woman: 'silverBob',
        ...createLegPressMotion({ seatX: -1, heelOffset: -12, travel: 20.3 }),
        endOffset: [121, 0],
        arrows: [{ from: [59, 98], to: [75, 98] }],
    },
};
