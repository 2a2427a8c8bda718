import { EXPERIENCE_LEVELS } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';

const { exercisesById, program } = CATALOGUE;
const MAIN_PATTERNS = ['squat', 'push', 'hinge', 'pull'];

const allSlots = [
    ...program.warmUp,
    ...Object.values(program.impact).flat(),
    ...Object.values(program.lifts).flatMap(Object.values),
    ...program.coolDown,
];

const getExercise = (id) => exercisesById.get(id);

const listFieldValues = (slots, field) => [...new Set(slots.flat().map((id) => getExercise(id)[field]))];

const selectLift = (pattern, experience, equipmentType) =>
    program.lifts[pattern][experience].map(getExercise).find(({ equipment }) => equipment.includes(equipmentType));

describe('slots', () => {
    test('every id exists', () => {
        expect(allSlots.flat().filter((id) => !exercisesById.has(id))).toEqual([]);
    });

    test('every slot ends with a bodyweight exercise', () => {
        expect(allSlots.filter((slot) => getExercise(slot.at(-1)).loadType !== 'bodyweight')).toEqual([]);
    });

    test.each([
        ['warmUp', program.warmUp],
        ['lift', Object.values(program.lifts).flatMap(Object.values)],
        ['coolDown', program.coolDown],
    ])('%s slots hold exercises of that block', (block, slots) => {
        expect(listFieldValues(slots, 'block')).toEqual([block]);
    });

    test.each([0, 1, 2])('impact stage %i slots hold exercises of that stage', (stage) => {
        expect(listFieldValues(program.impact[stage], 'impactStage')).toEqual([stage]);
    });

    test.each([...MAIN_PATTERNS, 'carry', 'core'])('%s slots hold exercises of that pattern', (pattern) => {
        const slots = EXPERIENCE_LEVELS.map((experience) => program.lifts[pattern][experience]);
        expect(listFieldValues(slots, 'pattern')).toEqual([pattern]);
    });
});

describe.each(EXPERIENCE_LEVELS)('with experience %s', (experience) => {
    test('dumbbells select the goblet squat', () => {
        expect(selectLift('squat', experience, 'dumbbells').id).toBe('goblet-squat');
    });

    test.each([
        ['dumbbells', 'kg'],
        ['bands', 'band'],
    ])('%s select main lifts of loadType %s', (equipmentType, expectedLoadType) => {
        const loadTypes = MAIN_PATTERNS.map((pattern) => selectLift(pattern, experience, equipmentType).loadType);
        expect(new Set(loadTypes)).toEqual(new Set([expectedLoadType]));
    });
});

test.each([
    ['new', ['machine', 'machine', 'machine', 'machine']],
    ['some', ['machine', 'machine', 'dumbbellPair', 'machine']],
    ['regular', ['barbell', 'barbell', 'barbell', 'machine']],
])('a gym with experience %s selects implements %j', (experience, expectedImplements) => {
    expect(MAIN_PATTERNS.map((pattern) => selectLift(pattern, experience, 'gym').implement)).toEqual(
        expectedImplements,
    );
});
