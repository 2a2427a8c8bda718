import { ENERGY_LEVELS, EXPERIENCE_LEVELS, IMPACT_SETTINGS, JOINTS } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';
import { getLadder } from '../../training/loads/ladder';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { sumBy } from '../../utils/arrays';
import { buildContext, filterBlock, findPrescription, getExercise, TODAY } from '../support/planning';

const listSubsets = (items) =>
    items.reduce((subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]), [[]]);

const listCombinations = (valuesByField) =>
    Object.entries(valuesByField).reduce(
        (combinations, [field, values]) =>
            combinations.flatMap((combination) => values.map((value) => ({ ...combination, [field]: value }))),
        [{}],
    );

const PROFILES = listCombinations({
    equipment: listSubsets(['dumbbells', 'bands', 'gym']).map((subset) => (subset.length > 0 ? subset : ['none'])),
    jointFlags: listSubsets(JOINTS),
    experience: EXPERIENCE_LEVELS,
    impact: IMPACT_SETTINGS,
});

const SITUATIONS = [
    { name: 'a first main session', profile: { track: 'main' } },
    {
        name: 'a main session at full impact, in lb',
        profile: { track: 'main', units: 'lb' },
        lastSession: { date: TODAY, priorImpactCount: 18, doneImpactId: 'heel-drop' },
        lastFifthLiftId: 'farmer-carry',
    },
    { name: 'a main session with her own weights', profile: { track: 'main', ownedWeights: [3, 7], bands: [{}, {}] } },
    ...CATALOGUE.foundations.map(({ number }) => ({
        name: `Foundations ${number}`,
        profile: { track: 'foundations' },
        foundationsCount: number - 1,
    })),
];

const listExercises = ({ prescriptions }) => prescriptions.map(({ exerciseId }) => getExercise(exerciseId));
const getImpactStage = (plan) => Math.max(...listExercises(plan).map(({ impactStage }) => impactStage ?? 0));
const countSets = (prescriptions) => sumBy(prescriptions, ({ targetSets }) => targetSets);

test('the profiles cover 8 equipment sets, 16 sets of flags, 3 experiences and 3 impact settings', () => {
    expect(PROFILES).toHaveLength(8 * 16 * 3 * 3);
});

describe.each(SITUATIONS)('$name, for every profile and energy,', ({ name, ...situation }) => {
    let cases;

    beforeAll(() => {
        cases = PROFILES.map((fields) => {
            const context = buildContext({ ...situation, profile: { ...fields, ...situation.profile } });
            const [low, steady, strong] = ENERGY_LEVELS.map((energy) => buildSessionPlan(context, energy));
            return { profile: context.profile, low, steady, strong };
        });
    });

    const findFailingProfile = (isValid) => cases.find((planCase) => !isValid(planCase))?.profile;
    const findFailingPlan = (isValid) =>
        findFailingProfile(({ profile, ...plans }) => Object.values(plans).every((plan) => isValid(plan, profile)));
    const findFailingExercise = (isValid) =>
        findFailingPlan((plan, profile) => listExercises(plan).every((exercise) => isValid(exercise, profile)));

    test('stresses no flagged joint', () => {
        expect(
            findFailingExercise(({ jointStress }, { jointFlags }) =>
                jointStress.every((joint) => !jointFlags.includes(joint)),
            ),
        ).toBeUndefined();
    });

    test('needs no missing equipment', () => {
        expect(
            findFailingExercise(({ equipment }, profile) => profile.equipment.some((type) => equipment.includes(type))),
        ).toBeUndefined();
    });

    test('has all four blocks in order', () => {
        const listBlocks = ({ prescriptions }) => [...new Set(prescriptions.map(({ block }) => block))].join();
        expect(findFailingPlan((plan) => listBlocks(plan) === 'warmUp,impact,lift,coolDown')).toBeUndefined();
    });

    test('fills every lift slot', () => {
        const slotCount = CATALOGUE.foundations[situation.foundationsCount]?.lifts.length ?? 5;
        const countLifts = (plan) => filterBlock(plan, 'lift').length;
        expect(
            findFailingProfile(
                ({ low, steady, strong }) =>
                    countLifts(low) === 4 && countLifts(steady) === slotCount && countLifts(strong) === slotCount,
            ),
        ).toBeUndefined();
    });

    test('repeats no exercise', () => {
        expect(
            findFailingPlan((plan) => new Set(listExercises(plan)).size === plan.prescriptions.length),
        ).toBeUndefined();
    });

    test('prescribes no load off her ladder', () => {
        const isOnLadder = ({ exerciseId, loadType, targetLoad }, profile) =>
            loadType === 'bodyweight'
                ? targetLoad === null
                : getLadder(getExercise(exerciseId), profile).includes(targetLoad);
        expect(
            findFailingPlan((plan, profile) =>
                plan.prescriptions.every((prescription) => isOnLadder(prescription, profile)),
            ),
        ).toBeUndefined();
    });

    test('keeps impact within her setting', () => {
        const maxStages = { standard: 2, heelDropsOnly: 1, off: 0 };
        expect(findFailingPlan((plan, { impact }) => getImpactStage(plan) <= maxStages[impact])).toBeUndefined();
    });

    test('gives no lift that is harder on Low than on Steady', () => {
        const isNoHarder = (lift, steadyLift) =>
            lift.targetLoad <= steadyLift.targetLoad &&
            lift.reps <= steadyLift.reps &&
            lift.targetSets < steadyLift.targetSets;
        expect(
            findFailingProfile(({ low, steady }) =>
                filterBlock(low, 'lift').every((lift) => isNoHarder(lift, findPrescription(steady, lift.exerciseId))),
            ),
        ).toBeUndefined();
    });

    test('gives no more impact on Low than heel drops, or than Steady', () => {
        const isNoHarder = ({ low, steady }) =>
            getImpactStage(low) <= Math.min(1, getImpactStage(steady)) &&
            countSets(filterBlock(low, 'impact')) <= countSets(filterBlock(steady, 'impact'));
        expect(findFailingProfile(isNoHarder)).toBeUndefined();
    });
});
