import { getLadder } from '../../training/loads/ladder';
import { prescribeExercise } from '../../training/planning/prescription';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { formatPrescription, formatWeight } from '../../utils/setText';
import { convertFromKg, convertToKg } from '../../utils/units';
import { buildContext, buildLiftState, findPrescription, getExercise } from '../support/planning';

const prescribeFrom = ({ exerciseId = 'goblet-squat', profile, energy = 'steady', ...state }) =>
    prescribeExercise({
        exercise: getExercise(exerciseId),
        targetSets: 3,
        context: buildContext({ profile, liftStates: [buildLiftState({ exerciseId, ...state })] }),
        energy,
    });

const listRungs = (exerciseId, units) =>
    getLadder(getExercise(exerciseId), { units }).map((kg) => Math.round(convertFromKg(kg, units)));

describe('ladders', () => {
    test('kg dumbbells run from 2 to 40 in steps of 2', () => {
        expect(listRungs('goblet-squat', 'kg')).toEqual(Array.from({ length: 20 }, (_, index) => 2 * (index + 1)));
    });

    test('lb dumbbells follow shop sizes up to 90', () => {
        const rungs = listRungs('goblet-squat', 'lb');
        expect([...rungs.slice(0, 8), rungs.at(-1)]).toEqual([3, 5, 8, 10, 12, 15, 20, 25, 90]);
    });

    test.each([
        ['kg', [20, 25, 30]],
        ['lb', [45, 55, 65]],
    ])('a barbell in %s starts at the empty bar', (units, expected) => {
        expect(listRungs('barbell-back-squat', units).slice(0, 3)).toEqual(expected);
    });

    test('her band list sets the number of ranks', () => {
        expect(getLadder(getExercise('band-row'), { bands: [{}, {}, {}] })).toEqual([1, 2, 3]);
    });
});

describe('a Low day', () => {
    test.each([
        ['goblet-squat', 10, 8],
        ['goblet-squat', 12, 8],
        ['goblet-squat', 6, 4],
        ['seated-cable-row', 25, 20],
        ['seated-cable-row', 40, 30],
        ['band-row', 3, 2],
        ['band-row', 1, 1],
    ])('takes %s from %d to %d', (exerciseId, workingLoad, expected) => {
        expect(prescribeFrom({ exerciseId, workingLoad, energy: 'low' }).targetLoad).toBe(expected);
    });

    test('keeps the lightest rung and its reps, for 2 sets', () => {
        const plan = buildSessionPlan(buildContext({ liftStates: [buildLiftState({ workingLoad: 2 })] }), 'low');
        expect(findPrescription(plan)).toMatchObject({ targetLoad: 2, reps: 10, targetSets: 2 });
    });

    test('rounds down to a weight that she owns', () => {
        expect(prescribeFrom({ workingLoad: 8, energy: 'low', profile: { ownedWeights: [3, 5, 8] } }).targetLoad).toBe(
            5,
        );
    });
});

describe('a stored load that is not on the ladder', () => {
    test.each([
        ['8 lb becomes the nearest kg rung', convertToKg(8, 'lb'), null, 4],
        ['a tie goes to the lighter rung', 11, null, 10],
        ['a nearer rung over 25% above is passed over', 7.5, [2, 10], 2],
        ['her lightest is used even when far above', 2, [5, 8], 5],
        ['her heaviest is used for anything above it', 30, [5, 8], 8],
    ])('%s', (name, workingLoad, ownedWeights, expected) => {
        expect(prescribeFrom({ workingLoad, profile: { ownedWeights } })).toMatchObject({
            targetLoad: expected,
            reason: 'nearestLoad',
        });
    });
});

describe('the first load', () => {
    test.each([
        ['new', null, 4],
        ['some', null, 8],
        ['regular', null, 10],
        ['regular', [3, 8, 11], 8],
    ])('for experience %s and weights %j is %d kg', (experience, ownedWeights, expected) => {
        const plan = buildSessionPlan(buildContext({ profile: { experience, ownedWeights } }), 'steady');
        expect(findPrescription(plan).targetLoad).toBe(expected);
    });
});

describe('display', () => {
    test.each([
        [convertToKg(15, 'lb'), 'lb', '15 lb'],
        [convertToKg(15, 'lb'), 'kg', '6.8 kg'],
        [1.25, 'kg', '1.25 kg'],
        [61.23492, 'lb', '135 lb'],
    ])('%d kg in %s reads %s', (kg, units, expected) => {
        expect(formatWeight(kg, units)).toBe(expected);
    });

    test.each([
        [{ reps: 8 }, '3 × 8–10 at 10 kg'],
        [{ exerciseId: 'floor-press' }, '3 × 10 at 10 kg each hand'],
        [{ exerciseId: 'one-arm-row' }, '3 × 10 each side at 10 kg'],
        [{ exerciseId: 'farmer-carry' }, '3 × 30 s at 10 kg each hand'],
        [{ exerciseId: 'band-row', workingLoad: 2 }, '3 × 10, Red band'],
        [{ exerciseId: 'bag-carry', workingLoad: null }, '3 × 30 s with two loaded bags'],
        [{ exerciseId: 'glute-bridge', workingLoad: null }, '3 × 10, bodyweight'],
    ])('the prescription for %j reads "%s"', (state, expected) => {
        const prescription = prescribeFrom(state);
        expect(formatPrescription(prescription, getExercise(prescription.exerciseId), buildContext().profile)).toBe(
            expected,
        );
    });
});
