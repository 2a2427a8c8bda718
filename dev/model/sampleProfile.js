/** @type {import('../../constants/records').Profile} */
export const SAMPLE_PROFILE = {
    id: 'sample-profile',
    equipment: ['dumbbells'],
    experience: 'regular',
    sessionsPerWeek: 3,
    jointFlags: [],
    stepTarget: 6000,
    stepSync: false,
    units: 'kg',
    reminderTime: null,
    track: 'main',
    createdAt: '2026-01-05T12:00:00.000Z',
    ownedWeights: null,
    bands: null,
    impact: 'standard',
    lastExportAt: null,
    benchmarkOfferDismissedOn: null,
};
