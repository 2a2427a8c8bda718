import { ENERGY_LABELS } from '../constants/labels';

const SOURCE_LABELS = { manual: 'Added later', strong: 'From Strong', hevy: 'From Hevy' };

export const describeSessionKind = ({ status, source, energy }) =>
    status === 'abandoned' ? 'Ended early' : (SOURCE_LABELS[source] ?? `${ENERGY_LABELS[energy]} day`);

export const getSessionTitle = ({ title, foundationsNumber }) =>
    title || (foundationsNumber ? `Foundations ${foundationsNumber}` : 'Full body');
