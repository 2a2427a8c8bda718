import { createId } from '../../device/ids';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

test('builds a version 7 UUID from the bytes of expo-crypto', () => {
    expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f-]+ababababab$/);
});
