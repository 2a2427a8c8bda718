import { CAST } from '../figure/cast.mjs';
import { listContacts } from '../rig/contacts.mjs';
import { resolveEnvironment } from '../rig/environment.mjs';
import { MOTION_TYPES, hasLoop, listLoopFrames, listStillFrames } from '../rig/motion.mjs';
import { listPanelPictures } from '../scene/panels.mjs';
import { checkBoneLengths, checkJointRanges, checkReach } from './anatomy.mjs';
import { checkBalance, checkFootSliding, checkGroundContact, checkHandSupport, checkPenetration } from './support.mjs';

/** Each takes `(frame, picture, frames)` and returns a list of `{ message, detail }`. */
const FRAME_CHECKS = [
    checkBoneLengths,
    checkReach,
    checkJointRanges,
    checkPenetration,
    checkGroundContact,
    checkHandSupport,
    checkFootSliding,
    checkBalance,
];

const checkFields = ({ description, woman, motion = 'lift' }) =>
    [
        !description && 'description is required',
        !(woman in CAST) && `woman "${woman}" is not one of ${Object.keys(CAST).join(', ')}`,
        !MOTION_TYPES.includes(motion) && `motion "${motion}" is not one of ${MOTION_TYPES.join(', ')}`,
    ].filter(Boolean);

const listCheckedFrames = (picture) =>
    (hasLoop(picture) ? listLoopFrames(picture) : listStillFrames(picture)).map((frame, index) => {
        const environment = resolveEnvironment(picture, frame.skeleton);
        return { ...frame, index, environment, contacts: listContacts(frame.skeleton, environment.surfaces) };
    });

/** Checks every drawn frame. Each failure is listed once: at `start` or `end` if it occurs there, else at its first frame. */
export const checkPicture = (picture) => {
    const fieldFailures = checkFields(picture);
    if (fieldFailures.length > 0 || picture.drawCloseUp) return fieldFailures;
    const frames = listCheckedFrames(picture);
    const failures = new Map();
    for (const frame of frames) {
        for (const { message, detail } of FRAME_CHECKS.flatMap((checkFrame) => checkFrame(frame, picture, frames))) {
            if (failures.has(message) && !Number.isInteger(frame.progress)) continue;
            failures.set(message, `${message} (${detail}; progress ${frame.progress.toFixed(2)})`);
        }
    }
    const replacementPanels = listPanelPictures(picture).filter((panel) => panel !== picture);
    return [...failures.values(), ...replacementPanels.flatMap(checkPicture)];
};
