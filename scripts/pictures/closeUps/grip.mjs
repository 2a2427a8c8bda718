import { PALETTE, blendColors, shadeColor, tintColor } from '../drawing/palette.mjs';
import { clipGroup, fillPath, fillShaded, joinMarkup, strokePath, transformGroup } from '../drawing/svg.mjs';

// A closed hand seen from the palm side, at four units per centimeter. The handle lies along the x axis,
// the forearm points down and the thumb is on the right.

const PALM_AND_FOREARM =
    'M-16-90C-15.5-66-11-46-10.4-33C-10.2-29-10.8-26.5-12.4-23.5C-15.4-18-17-12-16.8-5L-16 5L12 8' +
    'L13-4L19-14L12-20L10.6-32C10.2-42 16-66 16.5-90Z';
const THUMB_CONTOUR =
    'M10.6-32C10.8-23.4 18.8-22 21.4-14.5C22.6-11 21.8-6 20.2-2.4C19.2-.2 17.2 .6 14.8 1' +
    'C12 1.5 8.6 2.6 6.5 1.6C4.2 .4 4.4-3.2 7.2-4.8C9.2-6 11.6-6.4 13.4-6.8C13.4-8.6 12.8-10.2 11.4-11.4';
const THUMB = `${THUMB_CONTOUR}C6-13 1.6-18 1.6-26L6-32Z`;
const THUMBNAIL = 'M7 1C8.4 1.4 10.2 1 11.6 .6Q12.4-1.4 11-3.1C9.6-3 7.8-2.6 6.6-1.9Q5.7-.2 7 1Z';
const THUMB_CREASES = 'M17.6-1.2Q17.2-3 15.9-4.2M19.2-2.8Q18.6-4.2 17.5-5M13.4-6.8L15-6.6';
const PALM_CREASES =
    'M11.4-11.4C6-13 1.8-17.5 1.4-24.5M-5-27.4Q-2-28.6 .6-27.8M2.4-27.8Q4.4-28.4 6.4-27.4M-16.4-9.6Q-14-10.8-11.5-10.6';
const PALM_HOLLOW = 'M13-4L11.4-11.4C6-13 1.8-17.5 1.4-24.5C0-19-2.5-14.5-7-11L-8-4Z';

/** From the little finger to the index finger. `position` is the top of the bent finger. */
const FINGERS = [
    { position: [-13.9, 9], angle: 9, length: 16, width: 7 },
    { position: [-7, 11.6], angle: 6, length: 21.4, width: 7.8 },
    { position: [0.9, 12.8], angle: 2, length: 23.4, width: 8.2 },
    { position: [9.2, 12], angle: -3, length: 20.6, width: 8.2 },
];

const createFingerPath = ({ length, width }) => {
    const [knuckleRadius, tipRadius] = [width * 0.5, width * 0.41];
    return (
        `M${-knuckleRadius} -4C${-knuckleRadius} 1.3 ${knuckleRadius} 1.3 ${knuckleRadius} -4` +
        `Q${knuckleRadius} ${-length / 2} ${tipRadius} ${3.4 - length}` +
        `C${tipRadius - 0.3} ${-length - 1.1} ${0.3 - tipRadius} ${-length - 1.1} ${-tipRadius} ${3.4 - length}` +
        `Q${-knuckleRadius} ${-length / 2} ${-knuckleRadius} -4Z`
    );
};

const drawContour = (path, skin) => strokePath(path, shadeColor(skin, 0.32), 0.45);
const drawCreases = (path, skin) => strokePath(path, shadeColor(skin, 0.24), 0.4);
const drawNail = (path, skin) => [
    fillPath(path, tintColor(blendColors(skin, PALETTE.blush, 0.2), 0.45)),
    strokePath(path, shadeColor(skin, 0.18), 0.25),
];

const drawFinger = (finger, skin) => {
    const { position, angle, length, width } = finger;
    const path = createFingerPath(finger);
    return transformGroup(
        { position, angle },
        fillShaded([path], skin, [1.2, 0.7]),
        drawContour(path, skin),
        drawCreases(`M-1.8-3.6Q.2-2.8 2.1-3.6M-1.3-5Q.2-5.4 1.6-5M-1.3 ${7.4 - length}q1.4-.5 2.8 0`, skin),
        transformGroup(
            { position: [0.1, 0.9 - length], scale: width / 8 },
            drawNail('M-1.8 1.2C-1.7-.4 1.7-.4 1.8 1.2L1.8 3C1.6 4.6-1.6 4.6-1.8 3Z', skin),
        ),
    );
};

const drawFingerShadow = (finger, skin) =>
    transformGroup(
        { position: [finger.position[0] - 0.7, finger.position[1] - 1.7], angle: finger.angle },
        fillPath(createFingerPath(finger), shadeColor(skin, 0.2)),
    );

/** `handle` is the markup that lies between the palm and the fingers. */
export const drawGrip = ({ skin }, handle) =>
    joinMarkup(
        fillShaded(
            [PALM_AND_FOREARM],
            skin,
            [2.8, 0],
            fillPath(PALM_HOLLOW, shadeColor(skin, 0.1)),
            FINGERS.map((finger) => drawFingerShadow(finger, skin)),
        ),
        drawContour(PALM_AND_FOREARM, skin),
        handle,
        FINGERS.map((finger) => drawFinger(finger, skin)),
        clipGroup(
            ['M2 4H16V-11.4H2Z'],
            transformGroup({ position: [-0.7, -1.1] }, fillPath(THUMB, shadeColor(skin, 0.6), 0.3)),
        ),
        fillPath(THUMB, skin),
        drawContour(THUMB_CONTOUR, skin),
        drawNail(THUMBNAIL, skin),
        drawCreases(THUMB_CREASES + PALM_CREASES, skin),
    );
