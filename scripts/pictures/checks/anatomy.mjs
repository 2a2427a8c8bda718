import {
    clampNumber,
    convertToDegrees,
    getDistance,
    getDotProduct,
    getHeading,
    normalizeVector,
    subtractVectors,
    wrapAngle,
} from '../drawing/geometry.mjs';
import { BONES, SIDES } from '../rig/skeleton.mjs';

const REACH_TOLERANCE = 0.6;
/** A bone further out of the picture plane than this has no reliable heading. */
const MAX_PLANAR_DEPTH = 14;

const BONE_JOINTS = {
    thigh: ['hip', 'knee'],
    shin: ['knee', 'ankle'],
    upperArm: ['shoulder', 'elbow'],
    forearm: ['elbow', 'wrist'],
};

/** Degrees; positive is flexion (dorsiflexion for the ankle). */
const JOINT_RANGES = {
    hip: [-30, 135],
    hipAbduction: [-30, 55],
    knee: [-3, 155],
    ankle: [-60, 38],
    shoulder: [-65, 190],
    elbow: [0, 155],
    wrist: [0, 92],
    neck: [-40, 45],
    spine: [-35, 50],
};

export const checkBoneLengths = ({ skeleton }) =>
    SIDES.flatMap((sideName) =>
        Object.entries(BONE_JOINTS).flatMap(([bone, [from, to]]) => {
            const length = getDistance(skeleton[sideName][from], skeleton[sideName][to]);
            if (Math.abs(length - BONES[bone]) < 0.01) return [];
            return { message: `${sideName} ${bone} changes length`, detail: `${length.toFixed(1)} cm` };
        }),
    );

export const checkReach = ({ skeleton }) =>
    SIDES.flatMap((sideName) => {
        const { ankle, ankleTarget, palm, palmTarget } = skeleton[sideName];
        const gaps = { foot: getDistance(ankle, ankleTarget ?? ankle), hand: getDistance(palm, palmTarget ?? palm) };
        return Object.entries(gaps)
            .filter(([, gap]) => gap > REACH_TOLERANCE)
            .map(([limb, gap]) => ({
                message: `${sideName} ${limb} cannot reach its target`,
                detail: `${gap.toFixed(1)} cm short`,
            }));
    });

const getBendAngle = (before, joint, after) => {
    const cosine = getDotProduct(
        normalizeVector(subtractVectors(joint, before)),
        normalizeVector(subtractVectors(after, joint)),
    );
    return convertToDegrees(Math.acos(clampNumber(cosine, -1, 1)));
};

const isPlanar = (from, to) => Math.abs(to[2] - from[2]) < MAX_PLANAR_DEPTH;

/** Bends are unsigned, except where the bones lie in the picture plane. */
const measureJointAngles = (side, { view, lean, chestLean, neckFlexion, spineFlexion }) => {
    const { hip, knee, ankle, pitch, shoulder, elbow, wrist, palm, flip } = side;
    const angles = {
        knee: getBendAngle(hip, knee, ankle),
        elbow: getBendAngle(shoulder, elbow, wrist),
        wrist: getBendAngle(elbow, wrist, palm),
        neck: neckFlexion,
        spine: spineFlexion,
    };
    const thighAngle = wrapAngle(getHeading(hip, knee) + lean);
    if (view === 'front') return isPlanar(hip, knee) ? { ...angles, hipAbduction: thighAngle * flip } : angles;
    if (isPlanar(hip, knee) && isPlanar(knee, ankle)) {
        angles.hip = thighAngle;
        angles.knee = wrapAngle(getHeading(hip, knee) - getHeading(knee, ankle));
        angles.ankle = wrapAngle(-getHeading(knee, ankle) - pitch);
    }
    if (isPlanar(shoulder, elbow)) {
        // Wrapped about 60, so that flexion just past 180 is not read as extension.
        angles.shoulder = wrapAngle(getHeading(shoulder, elbow) + chestLean - 60) + 60;
    }
    return angles;
};

export const checkJointRanges = ({ skeleton }) =>
    SIDES.flatMap((sideName) =>
        Object.entries(measureJointAngles(skeleton[sideName], skeleton)).flatMap(([joint, angle]) => {
            const [minimum, maximum] = JOINT_RANGES[joint];
            if (angle >= minimum && angle <= maximum) return [];
            return {
                message: `${sideName} ${joint} is outside its range of ${minimum}° to ${maximum}°`,
                detail: `${angle.toFixed(1)}°`,
            };
        }),
    );
