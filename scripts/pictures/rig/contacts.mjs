import { getSegmentDistance, interpolatePoint } from '../drawing/geometry.mjs';
import { SIDES } from './skeleton.mjs';

/**
 * Distances in centimeters from the center of a body part to a surface: within `contact` the part is supported,
 * and under `minimum` it penetrates the surface.
 */
const PART_RADII = {
    heel: { minimum: -0.6, contact: 0.8 },
    ball: { minimum: -0.6, contact: 0.8 },
    ankle: { minimum: 2, contact: 5.5 },
    knee: { minimum: 3.5, contact: 7 },
    thigh: { minimum: 4, contact: 9.5 },
    hip: { minimum: 6.5, contact: 14 },
    shoulder: { minimum: 4, contact: 11.5 },
    elbow: { minimum: 2.5, contact: 5 },
    palm: { minimum: 0, contact: 4 },
    trunk: { minimum: 7, contact: 16 },
    head: { minimum: 8, contact: 14 },
};
const SIDE_JOINTS = ['heel', 'ball', 'ankle', 'knee', 'hip', 'shoulder', 'elbow', 'palm'];

export const getSurfaceDistance = (point, surfaces) =>
    Math.min(...surfaces.map((surface) => getSegmentDistance(point, surface)));

const createBodyPart = (type, position, sideName) => ({
    type,
    position,
    label: sideName ? `${sideName} ${type}` : type,
    ...PART_RADII[type],
});

export const listBodyParts = (skeleton) => [
    createBodyPart('head', skeleton.head),
    createBodyPart('trunk', skeleton.transformTorsoPoint([0, 32])),
    ...SIDES.flatMap((sideName) => {
        const side = skeleton[sideName];
        return [
            createBodyPart('thigh', interpolatePoint(side.hip, side.knee, 0.5), sideName),
            ...SIDE_JOINTS.map((joint) => createBodyPart(joint, side[joint], sideName)),
        ];
    }),
];

/** The body parts that touch one of `surfaces`. */
export const listContacts = (skeleton, surfaces) =>
    listBodyParts(skeleton).filter(({ position, contact }) => getSurfaceDistance(position, surfaces) <= contact);
