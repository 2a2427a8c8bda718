import { readdirSync } from 'node:fs';
import DESCRIPTIONS from '../../assets/pictures/descriptions.json';
import { BENCHMARKS } from '../../content/benchmarks';
import { CATALOGUE } from '../../content/catalogue';

const lessons = CATALOGUE.foundations.flatMap((session) => session.lessons);
const imageKeys = [...CATALOGUE.exercises, ...lessons, ...Object.values(BENCHMARKS)].map(({ imageKey }) => imageKey);

test('each exercise, lesson and benchmark has a picture of its own, and no picture is unused', () => {
    expect([...imageKeys].sort()).toEqual(Object.keys(DESCRIPTIONS).sort());
});

test('each lift that is counted in reps has a loop', () => {
    const loopFiles = readdirSync('assets/pictures/loops');
    const movingLifts = CATALOGUE.exercises.filter(({ block, measure }) => block === 'lift' && measure === 'reps');
    expect(movingLifts.map(({ imageKey }) => `${imageKey}.webp`).filter((file) => !loopFiles.includes(file))).toEqual(
        [],
    );
});
