import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

const UUID_BYTE_COUNT = 16;

// Version 7 ids sort by time, which keeps recent records together in the indexes.
// Without the `random` option, uuid reads the global `crypto`, which Hermes lacks.
export const createId = () => v7({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
