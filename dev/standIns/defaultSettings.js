/** How the stand-ins behave until the dev panel or a test changes it. */
export const DEFAULT_SETTINGS = {
    billing: 'available',
    notifications: 'granted',
    steps: 'granted',
    stepDays: null,
    storage: 'working',
    dayOffset: 0,
    fontScale: 1,
};
