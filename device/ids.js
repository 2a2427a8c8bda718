import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

// Without the `random` option, uuid reads the global `crypto`, which Hermes lacks.
export const createId = () => v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
