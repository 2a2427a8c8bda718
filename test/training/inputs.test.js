import { LIMITS } from '../../constants/limits';
import { createCheckInForm, parseCheckInForm } from '../../training/checkInForm';
import { parseLoad, parseSetAmount, parseWholeNumber, stepLoad, stepSetAmount } from '../../training/inputs';
import { toggleEquipment } from '../../training/planning/equipment';
import { parseOwnedWeight, parseWeights, setWeightOwned } from '../../training/profileAnswers';
import { needsLoadConfirmation } from '../../training/session/sets';

describe('a typed load', () => {
    test.each(['2,5', '2.5', ' 2.5 ', '2.50'])('"%s" is 2.5', (text) => {
        expect(parseLoad(text, 'kg')).toEqual({ value: 2.5 });
    });

    test.each([
        ['301', 'kg'],
        ['662', 'lb'],
        ['-1', 'kg'],
        ['1e2', 'kg'],
        ['2.5.1', 'kg'],
        ['1,250', 'kg'],
        ['', 'kg'],
        ['ten', 'kg'],
    ])('"%s" %s gets a message', (text, units) => {
        expect(parseLoad(text, units)).toEqual({ error: expect.stringContaining(units) });
    });

    test.each([
        ['300', 'kg'],
        ['661', 'lb'],
        ['0', 'kg'],
    ])('"%s" %s is within the limit', (text, units) => {
        expect(parseLoad(text, units).error).toBeUndefined();
    });

    test.each([
        [100, true],
        [20.5, true],
        [20, false],
    ])('%d kg against a plan of 10 kg needs confirming: %s', (load, expected) => {
        expect(needsLoadConfirmation({ loadType: 'kg', targetLoad: 10 }, load)).toBe(expected);
    });
});

describe('typed reps and seconds', () => {
    test.each(['101', '7.5', '-1', '1e1', ''])('reps "%s" get a message', (text) => {
        expect(parseSetAmount(text, 'reps')).toEqual({ error: 'Enter a whole number from 0 to 100.' });
    });

    test('seconds are kept exactly, and count as one rep for each 3', () => {
        expect(parseSetAmount('31', 'seconds').value).toEqual({ reps: 10, seconds: 31 });
    });
});

describe('typed steps', () => {
    test.each(['6000', '6,000', '6.000', '6 000', '6\u202f000', ' 6000 '])('"%s" is 6000', (text) => {
        expect(parseWholeNumber(text, LIMITS.steps)).toEqual({ value: 6000 });
    });

    test.each(['6,5', '60,00', '6k', '-6000', '200001'])('"%s" gets a message', (text) => {
        expect(parseWholeNumber(text, LIMITS.steps).error).toBe('Enter a whole number from 0 to 200,000.');
    });
});

describe('steppers', () => {
    test.each([
        ['5', 1, '8'],
        ['6,5', -1, '5'],
        ['8', 1, '8'],
        ['abc', 1, '3'],
    ])('the load "%s" stepped by %d along 3, 5, 8 gives "%s"', (text, direction, expected) => {
        expect(stepLoad(text, direction, [3, 5, 8], 'kg')).toBe(expected);
    });

    test('reps stop at 0', () => {
        expect(stepSetAmount('0', -1, 'reps')).toBe('0');
    });

    test('seconds move by 3', () => {
        expect(stepSetAmount('30', 1, 'seconds')).toBe('33');
    });
});

describe('the check-in form', () => {
    const filledForm = { ...createCheckInForm('2027-01-07', null), sleep: 3, mood: 3, joints: 1 };

    test('preselects no scale', () => {
        expect(createCheckInForm('2027-01-07', null)).toMatchObject({ sleep: null, mood: null, joints: null });
    });

    test('names a scale that has no answer', () => {
        expect(parseCheckInForm({ ...filledForm, mood: null })).toMatchObject({
            checkIn: null,
            errors: { mood: 'Choose a number for mood.' },
        });
    });

    test('accepts a note of 280 characters with emoji', () => {
        const note = '🌳'.repeat(280);
        expect(parseCheckInForm({ ...filledForm, note }).checkIn.note).toBe(note);
    });

    test('stops a note of 281 characters at the field', () => {
        expect(parseCheckInForm({ ...filledForm, note: 'a'.repeat(281) })).toMatchObject({
            checkIn: null,
            errors: { note: 'A note holds 280 characters. Shorten it by 1.' },
        });
    });

    test('stops 21 hot flashes at the field', () => {
        expect(parseCheckInForm({ ...filledForm, hotFlashesText: '21' }).errors.hotFlashes).toMatch('0 to 20');
    });
});

describe('profile answers', () => {
    test('choosing None clears the other equipment', () => {
        expect(toggleEquipment(['dumbbells', 'bands'], 'none')).toEqual(['none']);
    });

    test('choosing equipment clears None', () => {
        expect(toggleEquipment(['none'], 'gym')).toEqual(['gym']);
    });

    test('unticking her last weight restores the default ladder', () => {
        expect(setWeightOwned([5], 5, false)).toBeNull();
    });

    test('a dumbbell of 0 kg is refused', () => {
        expect(parseOwnedWeight('0', 'kg').error).toBe('Enter a weight above 0.');
    });

    test('a band needs a name', () => {
        expect(parseWeights({ bands: [{ name: ' ', color: 'red' }] }).error).toMatch('name');
    });
});
