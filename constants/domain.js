export const EQUIPMENT_TYPES = ['dumbbells', 'bands', 'gym', 'none'];
export const JOINTS = ['knee', 'shoulder', 'wrist', 'lowerBack'];
export const EXPERIENCE_LEVELS = ['new', 'some', 'regular'];
export const ENERGY_LEVELS = ['low', 'steady', 'strong'];
export const EFFORT_LEVELS = ['easy', 'right', 'hard'];
export const TRACKS = ['foundations', 'main'];
export const IMPACT_SETTINGS = ['standard', 'heelDropsOnly', 'off'];
export const UNITS = ['kg', 'lb'];
export const PATTERNS = ['squat', 'hinge', 'push', 'pull', 'carry', 'impact', 'core'];
export const BLOCKS = ['warmUp', 'impact', 'lift', 'coolDown'];
export const LOAD_TYPES = ['kg', 'band', 'bodyweight'];
export const MEASURES = ['reps', 'seconds'];
export const SESSION_STATUSES = ['planned', 'active', 'completed', 'abandoned'];
export const SESSION_SOURCES = ['app', 'manual', 'strong', 'hevy'];
export const STEP_SOURCES = ['sync', 'manual'];
export const BENCHMARK_TYPES = ['sitToStand30s', 'wallPushups', 'plank'];
export const ARTICLE_TOPICS = ['bone', 'muscle', 'protein', 'sleep', 'hrt', 'hotFlashes'];

/** Timed sets share the rep-based progression rules at this rate. */
export const SECONDS_PER_REP = 3;

export const DEFAULT_STEP_TARGET = 6000;

/** A longer session was left open, so its elapsed time says nothing about the training. */
export const MAX_SESSION_SECONDS = 4 * 3600;

/** Lightest first. A band's rank is its index plus 1; `color` is a key of BAND_SWATCHES. */
export const DEFAULT_BANDS = [
    { name: 'Yellow', color: 'yellow' },
    { name: 'Red', color: 'red' },
    { name: 'Green', color: 'green' },
    { name: 'Blue', color: 'blue' },
    { name: 'Black', color: 'black' },
];

export const BAND_SWATCHES = {
    tan: '#D2B48C',
    yellow: '#F2C94C',
    orange: '#EE8A34',
    red: '#D6453D',
    pink: '#E58AAE',
    green: '#3E9B5F',
    blue: '#3D78C9',
    purple: '#8456B3',
    grey: '#9AA1A6',
    black: '#25282A',
};
