import * as fc from 'fast-check';
import { createValueScale, findNearestIndex, listSegments } from '../../components/charts/geometry';
import { createFittedTicks, createZeroBasedTicks } from '../../components/charts/ticks';

describe.each([createFittedTicks, createZeroBasedTicks])('%p', (createTicks) => {
    const valuesArbitrary = fc.array(
        fc.oneof(fc.nat(300), fc.nat(15e6)).map((tenths) => tenths / 10),
        { minLength: 1 },
    );
    const assertForAnyValues = (assertTicks) =>
        fc.assert(
            fc.property(valuesArbitrary, (values) => assertTicks(createTicks(values), values)),
            { seed: 5 },
        );

    test('encloses every value', () =>
        assertForAnyValues((ticks, values) => {
            expect(ticks[0].value).toBeLessThanOrEqual(Math.min(...values));
            expect(ticks.at(-1).value).toBeGreaterThanOrEqual(Math.max(...values));
        }));

    test('has three distinct labels', () =>
        assertForAnyValues((ticks) => expect(new Set(ticks.map(({ label }) => label)).size).toBe(3)));
});

test('a flat line lies between the outer ticks', () => {
    expect(createFittedTicks([10, 10]).map(({ value }) => value)).toEqual([9, 10, 11]);
});

test('an axis with one tick centers its value', () => {
    expect(createValueScale([{ value: 2 }], { height: 100, inset: 10 })(2)).toBe(50);
});

test.each([
    [-40, 0],
    [120, 1],
    [900, 2],
])('a touch at x = %i selects index %i', (x, expected) => {
    expect(findNearestIndex([0, 0.5, 1], x, 300)).toBe(expected);
});

test('a line breaks at a null and not at a zero', () => {
    expect(listSegments({ values: [null, 2, 0, null, 3] })).toEqual([[1, 2], [4]]);
});

test('a line with segmentStarts breaks only there', () => {
    expect(listSegments({ values: [1, null, 2, 3], segmentStarts: [true, false, false, true] })).toEqual([[0, 2], [3]]);
});
