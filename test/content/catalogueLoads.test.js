import { DEFAULT_BANDS, EQUIPMENT_TYPES, EXPERIENCE_LEVELS } from '../../constants/domain';
import { LIMITS } from '../../constants/limits';
import { CATALOGUE } from '../../content/catalogue';
import { convertToKg } from '../../utils/units';

const { exercises } = CATALOGUE;
const bodyweightExercises = exercises.filter(({ loadType }) => loadType === 'bodyweight');
const bandExercises = exercises.filter(({ loadType }) => loadType === 'band');
const dumbbellExercises = exercises.filter(({ implement }) => ['dumbbell', 'dumbbellPair'].includes(implement));
const gymExercises = exercises.filter(({ implement }) => ['machine', 'barbell'].includes(implement));

const findInvalidIds = (items, isValid) => items.filter((item) => !isValid(item)).map(({ id }) => id);

const listLoads = (loadsByExperience) => EXPERIENCE_LEVELS.map((experience) => loadsByExperience[experience]);

test.each([
    [
        'bodyweight',
        bodyweightExercises,
        { equipment: EQUIPMENT_TYPES, implement: null, loadRange: null, firstLoads: null },
    ],
    ['band', bandExercises, { equipment: ['bands'], implement: null, loadRange: null }],
    ['dumbbell', dumbbellExercises, { equipment: ['dumbbells', 'gym'], loadType: 'kg', loadRange: null }],
    ['machine and barbell', gymExercises, { equipment: ['gym'], loadType: 'kg' }],
])('%s exercises have consistent load fields', (_, group, expectedFields) => {
    expect.hasAssertions();
    for (const exercise of group) expect(exercise).toMatchObject(expectedFields);
});

test('first loads never decrease with experience', () => {
    const isAscending = ({ firstLoads }) =>
        Object.values(firstLoads).every((loads) => loads.new <= loads.some && loads.some <= loads.regular);
    expect(findInvalidIds([...bandExercises, ...dumbbellExercises, ...gymExercises], isAscending)).toEqual([]);
});

test('band first loads are ranks of the default bands', () => {
    const ranks = DEFAULT_BANDS.map((_, index) => index + 1);
    const isValid = ({ firstLoads }) => listLoads(firstLoads.rank).every((rank) => ranks.includes(rank));
    expect(findInvalidIds(bandExercises, isValid)).toEqual([]);
});

describe.each([
    { units: 'kg', minDumbbellLoad: 2, gymIncrement: 5 },
    { units: 'lb', minDumbbellLoad: 3, gymIncrement: 10 },
])('in $units', ({ units, minDumbbellLoad, gymIncrement }) => {
    const isOnLadder = (load, { min, max }) => load >= min && load <= max && (load - min) % gymIncrement === 0;

    test('dumbbell first loads are not below the lightest default dumbbell', () => {
        const isValid = ({ firstLoads }) => listLoads(firstLoads[units]).every((load) => load >= minDumbbellLoad);
        expect(findInvalidIds(dumbbellExercises, isValid)).toEqual([]);
    });

    test('machine and barbell first loads are on the ladder', () => {
        const isValid = ({ firstLoads, loadRange }) =>
            listLoads(firstLoads[units]).every((load) => isOnLadder(load, loadRange[units]));
        expect(findInvalidIds(gymExercises, isValid)).toEqual([]);
    });

    test('loadRange.max is on the ladder', () => {
        const isValid = ({ loadRange }) => isOnLadder(loadRange[units].max, loadRange[units]);
        expect(findInvalidIds(gymExercises, isValid)).toEqual([]);
    });

    test('loadRange is positive and within the load limit', () => {
        const isValid = ({ loadRange }) =>
            loadRange[units].min > 0 && convertToKg(loadRange[units].max, units) <= LIMITS.loadKg.max;
        expect(findInvalidIds(gymExercises, isValid)).toEqual([]);
    });
});
