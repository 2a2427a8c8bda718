/** Inclusive ranges shared by forms, restore and import. */
export const LIMITS = {
    reps: { min: 0, max: 100 },
    loadKg: { min: 0, max: 300 },
    setSeconds: { min: 0, max: 86400 },
    sessionsPerWeek: { min: 2, max: 4 },
    stepTarget: { min: 1000, max: 50000 },
    steps: { min: 0, max: 200000 },
    checkInScale: { min: 1, max: 5 },
    hotFlashes: { min: 0, max: 20 },
    bandCount: { min: 1, max: 10 },
    benchmark: {
        sitToStand30s: { min: 0, max: 100 },
        wallPushups: { min: 0, max: 100 },
        plank: { min: 0, max: 600 },
    },
};

/** Text lengths count Unicode code points, as SQLite's length() does. */
export const MAX_NOTE_LENGTH = 280;
export const MAX_BAND_NAME_LENGTH = 20;

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
