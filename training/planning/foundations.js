import { matchesEquipment } from './eligibility';

const SESSION_COUNT = 6;
const FIRST_REPEATED_NUMBER = 4;

export const getTrackForExperience = (experience) => (experience === 'new' ? 'foundations' : 'main');

/** Sessions 1 to 6 in order, then 4 to 6 in rotation. */
export const getNextFoundationsNumber = (completedCount) => {
    if (completedCount < SESSION_COUNT) return completedCount + 1;
    const rotationLength = SESSION_COUNT - FIRST_REPEATED_NUMBER + 1;
    return FIRST_REPEATED_NUMBER + ((completedCount - SESSION_COUNT) % rotationLength);
};

export const isMainTrackOffered = ({ profile, foundationsCount }) =>
    profile.track === 'foundations' && foundationsCount >= SESSION_COUNT;

/** A repeated session doesn't open with its lesson again. */
export const hasNewLesson = ({ profile, foundationsCount }) =>
    profile.track === 'foundations' && foundationsCount < SESSION_COUNT;

export const findLesson = (catalogue, foundationsNumber, equipment) =>
    catalogue.foundations[foundationsNumber - 1].lessons.find((lesson) => matchesEquipment(lesson, equipment));
