import { simulateYear } from '../../dev/model/simulation';

const results = simulateYear(20);

test.each([
    ['rated', 3],
    ['unrated', 2],
])('%s, lifts that she cannot finish are at least %d times rarer than on the baseline', (group, factor) => {
    expect(results[group].baseline.unfinishable / results[group].app.unfinishable).toBeGreaterThanOrEqual(factor);
});

test.each(['rated', 'unrated'])('%s, lifts that are too light rise by at most 3 points', (group) => {
    expect(results[group].app.tooLight - results[group].baseline.tooLight).toBeLessThanOrEqual(0.03);
});
