import { bodyFemaleBack } from 'react-native-body-highlighter/dist/assets/bodyFemaleBack';
import { bodyFemaleFront } from 'react-native-body-highlighter/dist/assets/bodyFemaleFront';
import { BLOCKS, EQUIPMENT_TYPES, JOINTS, LOAD_TYPES, MEASURES, PATTERNS } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';

const { exercises, exercisesById } = CATALOGUE;

const findExerciseIds = (predicate) => exercises.filter(predicate).map(({ id }) => id);

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('coverage', () => {
    test('has at least 80 exercises', () => {
        expect(exercises.length).toBeGreaterThanOrEqual(80);
    });

    test.each([
        ['block', BLOCKS],
        ['pattern', PATTERNS],
        ['level', [1, 2, 3]],
        ['measure', MEASURES],
        ['loadType', LOAD_TYPES],
        ['equipment', EQUIPMENT_TYPES],
        ['jointStress', JOINTS],
    ])('%s takes every enum value and no other', (field, expectedValues) => {
        const values = exercises.flatMap((exercise) => exercise[field]);
        expect(new Set(values)).toEqual(new Set(expectedValues));
    });

    test.each(['squat', 'hinge', 'push', 'pull'])('%s has a lift for each kind of equipment', (pattern) => {
        expect(exercises.filter((exercise) => exercise.block === 'lift' && exercise.pattern === pattern)).toEqual(
            expect.arrayContaining([
                expect.objectContaining({ loadType: 'bodyweight' }),
                expect.objectContaining({ loadType: 'band' }),
                expect.objectContaining({ equipment: ['dumbbells', 'gym'] }),
                expect.objectContaining({ implement: 'machine' }),
                expect.objectContaining({ implement: 'barbell' }),
            ]),
        );
    });
});

describe('identifiers', () => {
    test('ids are unique', () => {
        expect(findDuplicates(exercises.map(({ id }) => id))).toEqual([]);
    });

    test('exercisesById indexes every exercise', () => {
        expect(findExerciseIds((exercise) => exercisesById.get(exercise.id) !== exercise)).toEqual([]);
    });

    test('imageKey equals id', () => {
        expect(findExerciseIds(({ id, imageKey }) => imageKey !== id)).toEqual([]);
    });

    test('a name or alias identifies one exercise', () => {
        const names = exercises.flatMap(({ name, aliases }) => [name, ...aliases]);
        expect(findDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
    });
});

describe('instructions', () => {
    test('every exercise has 3 to 6 steps', () => {
        expect(findExerciseIds(({ steps }) => steps.length < 3 || steps.length > 6)).toEqual([]);
    });

    test('every exercise has a breathing cue', () => {
        expect(findExerciseIds(({ breathing }) => !/breath/i.test(breathing))).toEqual([]);
    });

    test('every mistake has a second sentence for its correction', () => {
        expect(findExerciseIds(({ mistake }) => !/\. [A-Z].+\.$/.test(mistake))).toEqual([]);
    });

    test('the steps of a per-side exercise say when to change sides', () => {
        const mentionsSideChange = (steps) => /change (legs|sides|hands|arms|feet)/.test(steps.join(' '));
        expect(findExerciseIds(({ isPerSide, steps }) => isPerSide && !mentionsSideChange(steps))).toEqual([]);
    });

    test('no exercise is a spinal flexion or rotation movement', () => {
        const excludedMovements = /sit-up|crunch|toe touch|roll-down|twist|side bend|woodchop/i;
        expect(findExerciseIds(({ name, aliases }) => excludedMovements.test([name, ...aliases].join()))).toEqual([]);
    });
});

describe('muscles', () => {
    const listMuscles = ({ muscles }) => [...muscles.primary, ...muscles.secondary];

    test('every slug exists on the female figure', () => {
        const figureSlugs = new Set([...bodyFemaleFront, ...bodyFemaleBack].map(({ slug }) => slug));
        expect(exercises.flatMap(listMuscles).filter((slug) => !figureSlugs.has(slug))).toEqual([]);
    });

    test('every exercise has a primary muscle', () => {
        expect(findExerciseIds(({ muscles }) => muscles.primary.length === 0)).toEqual([]);
    });

    test('no exercise lists a muscle twice', () => {
        expect(findExerciseIds((exercise) => findDuplicates(listMuscles(exercise)).length > 0)).toEqual([]);
    });
});

describe('doses', () => {
    const hasFixedDose = ({ block, impactStage }) => block === 'warmUp' || block === 'coolDown' || impactStage === 0;

    test('warm-ups, cool-downs and stage 0 have a positive integer fixedReps', () => {
        const isValid = ({ fixedReps }) => Number.isInteger(fixedReps) && fixedReps > 0;
        expect(findExerciseIds((exercise) => hasFixedDose(exercise) && !isValid(exercise))).toEqual([]);
    });

    test('every other exercise has a null fixedReps', () => {
        expect(findExerciseIds((exercise) => !hasFixedDose(exercise) && exercise.fixedReps !== null)).toEqual([]);
    });

    test('carries and holds are measured in seconds', () => {
        const isCarryOrHold = ({ id, pattern }) => pattern === 'carry' || /plank|wall-sit|stretch/.test(id);
        expect(findExerciseIds((exercise) => isCarryOrHold(exercise) && exercise.measure !== 'seconds')).toEqual([]);
    });

    test('impactStage is set for the impact block only', () => {
        expect(findExerciseIds(({ impactStage }) => impactStage !== null)).toEqual(
            findExerciseIds(({ block }) => block === 'impact'),
        );
    });
});
