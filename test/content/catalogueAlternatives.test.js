import { EQUIPMENT_TYPES } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';

const { exercises, exercisesById } = CATALOGUE;
const lifts = exercises.filter(({ block }) => block === 'lift');

const getExercise = (id) => exercisesById.get(id);

const listIds = (items) => items.map(({ id }) => id);

const listLinkedIds = ({ altIds, easierId, harderId }) => [...altIds, easierId, harderId].filter((id) => id !== null);

const isAlwaysEligible = ({ loadType, jointStress, level }) =>
    loadType === 'bodyweight' && jointStress.length === 0 && level === 1;

describe('links', () => {
    test('every linked id exists', () => {
        expect(exercises.flatMap(listLinkedIds).filter((id) => !exercisesById.has(id))).toEqual([]);
    });

    test('no exercise links to itself', () => {
        expect(listIds(exercises.filter((exercise) => listLinkedIds(exercise).includes(exercise.id)))).toEqual([]);
    });

    test.each(['block', 'pattern'])('linked exercises share the %s', (field) => {
        const hasMismatch = (exercise) =>
            listLinkedIds(exercise).some((id) => getExercise(id)[field] !== exercise[field]);
        expect(listIds(exercises.filter(hasMismatch))).toEqual([]);
    });
});

describe('altIds', () => {
    test('has no duplicates', () => {
        expect(listIds(exercises.filter(({ altIds }) => new Set(altIds).size !== altIds.length))).toEqual([]);
    });

    test('ends, apart from jumps, with a level 1 bodyweight exercise that stresses no joint', () => {
        const findFallback = ({ altIds }) => altIds.map(getExercise).findLast(({ impactStage }) => impactStage !== 3);
        expect(listIds(exercises.filter((exercise) => !isAlwaysEligible(findFallback(exercise))))).toEqual([]);
    });

    test('is at most one level above the exercise', () => {
        const skipsLevel = ({ altIds, level }) => altIds.some((id) => getExercise(id).level > level + 1);
        expect(listIds(exercises.filter(skipsLevel))).toEqual([]);
    });

    test.each(EQUIPMENT_TYPES)('gives every lift at least two alternatives with equipment %s', (type) => {
        const matchesType = ({ equipment }) => equipment.includes(type);
        const countAlternatives = ({ altIds }) => altIds.map(getExercise).filter(matchesType).length;
        expect(listIds(lifts.filter((lift) => matchesType(lift) && countAlternatives(lift) < 2))).toEqual([]);
    });

    test.each(['firm-heel-drop', 'stomp'])('of %s lists the jumps last', (id) => {
        const stages = getExercise(id).altIds.map((altId) => getExercise(altId).impactStage);
        expect(stages).toEqual([2, 1, 1, 3, 3]);
    });

    test.each([0, 1])('of impact stage %i has no higher stage', (stage) => {
        const altIds = exercises
            .filter(({ impactStage }) => impactStage === stage)
            .flatMap((exercise) => exercise.altIds);
        expect(altIds.filter((id) => getExercise(id).impactStage > stage)).toEqual([]);
    });
});

describe('variants', () => {
    const listChainIds = (firstId, linkField) => {
        const chainIds = [];
        for (let id = firstId; id !== null && !chainIds.includes(id); id = getExercise(id)[linkField]) {
            chainIds.push(id);
        }
        return chainIds;
    };

    test.each(['easierId', 'harderId'])('%s chains have no cycle', (linkField) => {
        const isInCycle = (exercise) => listChainIds(exercise[linkField], linkField).includes(exercise.id);
        expect(listIds(exercises.filter(isInCycle))).toEqual([]);
    });

    test('no variant is both easier and harder than the same exercise', () => {
        const hasConflict = ({ easierId, harderId }) =>
            listChainIds(easierId, 'easierId').some((id) => listChainIds(harderId, 'harderId').includes(id));
        expect(listIds(exercises.filter(hasConflict))).toEqual([]);
    });

    test('an easier variant never has a higher level', () => {
        const isInverted = ({ easierId, level }) => easierId !== null && getExercise(easierId).level > level;
        expect(listIds(exercises.filter(isInverted))).toEqual([]);
    });

    test('a harder variant never has a lower level', () => {
        const isInverted = ({ harderId, level }) => harderId !== null && getExercise(harderId).level < level;
        expect(listIds(exercises.filter(isInverted))).toEqual([]);
    });

    test('an easier variant needs no additional equipment', () => {
        const needsEquipment = ({ easierId, equipment }) =>
            easierId !== null && equipment.some((type) => !getExercise(easierId).equipment.includes(type));
        expect(listIds(exercises.filter(needsEquipment))).toEqual([]);
    });

    test('the harder variant of a bodyweight exercise is bodyweight', () => {
        const needsEquipment = ({ loadType, harderId }) =>
            loadType === 'bodyweight' && harderId !== null && getExercise(harderId).loadType !== 'bodyweight';
        expect(listIds(exercises.filter(needsEquipment))).toEqual([]);
    });

    test('every level 1 bodyweight lift has a harder variant', () => {
        const entryLifts = lifts.filter(({ loadType, level }) => loadType === 'bodyweight' && level === 1);
        expect(listIds(entryLifts.filter(({ harderId }) => harderId === null))).toEqual([]);
    });
});
