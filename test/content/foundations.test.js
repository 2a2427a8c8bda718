import { EQUIPMENT_TYPES } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';

const { exercisesById, foundations, program } = CATALOGUE;
const [firstSession] = foundations;
const slots = foundations.flatMap((session) => session.lifts);
const lessons = foundations.flatMap((session) => session.lessons);

describe('sessions', () => {
    test('are numbered 1 to 6', () => {
        expect(foundations.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6]);
    });

    test('have at most five lifts', () => {
        expect(foundations.filter(({ lifts }) => lifts.length > 5)).toEqual([]);
    });

    test('use only level 1 lifts', () => {
        const isLevelOneLift = (exercise) => exercise?.block === 'lift' && exercise.level === 1;
        expect(slots.flat().filter((id) => !isLevelOneLift(exercisesById.get(id)))).toEqual([]);
    });

    test('end every slot with a bodyweight exercise', () => {
        expect(slots.filter((slot) => exercisesById.get(slot.at(-1)).loadType !== 'bodyweight')).toEqual([]);
    });

    test('start with a grip exercise and a carry', () => {
        expect(firstSession.lifts.slice(0, 2)).toEqual([
            ['dumbbell-hold', 'band-hold', 'bag-hold'],
            ['farmer-carry', 'bag-carry'],
        ]);
    });

    test.each(['squat', 'push', 'hinge', 'pull', 'carry'])(
        'use the main track %s slot at least three times',
        (pattern) => {
            expect(slots.filter((slot) => slot === program.lifts[pattern].new).length).toBeGreaterThanOrEqual(3);
        },
    );
});

describe('lessons', () => {
    test.each([
        ['dumbbells', 'hold-dumbbell'],
        ['gym', 'hold-dumbbell'],
        ['bands', 'hold-band'],
        ['none', 'hold-bag'],
    ])('the first lesson for equipment %s is %s', (equipmentType, expectedId) => {
        expect(firstSession.lessons.find(({ equipment }) => equipment.includes(equipmentType)).id).toBe(expectedId);
    });

    test.each(foundations)('session $number has a lesson for every equipment type', (session) => {
        expect(new Set(session.lessons.flatMap(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT_TYPES));
    });

    test('ids are unique', () => {
        expect(new Set(lessons.map(({ id }) => id)).size).toBe(lessons.length);
    });

    test('imageKey is the id with the prefix "lesson-"', () => {
        expect(lessons.filter(({ id, imageKey }) => imageKey !== `lesson-${id}`)).toEqual([]);
    });

    test('each has 2 to 4 paragraphs', () => {
        expect(lessons.filter(({ paragraphs }) => paragraphs.length < 2 || paragraphs.length > 4)).toEqual([]);
    });
});
