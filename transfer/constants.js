/** An exercise without a catalogue match has this prefix and its name as `exerciseId`. */
export const IMPORTED_ID_PREFIX = 'imported:';

/** Screens render one row per set, so a file may not declare an unbounded count. */
export const MAX_SETS_PER_EXERCISE = 1000;

/** A UTF-8 decoder emits this for bytes in another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';
