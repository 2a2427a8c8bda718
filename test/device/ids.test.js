import { createId } from '../../device/ids';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

test('builds a version 4 UUID from the bytes of expo-crypto', () => {
    expect(createId()).toBe('abababab-abab-4bab-abab-abababababab');
});
