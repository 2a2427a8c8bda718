import { CATALOGUE } from '../../content/catalogue';
import { findLesson, getNextFoundationsNumber, isMainTrackOffered } from '../../training/planning/foundations';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { createRange, sumBy } from '../../utils/arrays';
import { shiftDate } from '../../utils/dates';
import { buildContext, filterBlock, getExercise, TODAY } from '../support/planning';

const planLifts = (contextFields, energy = 'steady') =>
    filterBlock(buildSessionPlan(buildContext(contextFields), energy), 'lift');
const listPatterns = (lifts) => lifts.map(({ exerciseId }) => getExercise(exerciseId).pattern);

const buildLastSession = (sessionCount, doneImpactId, daysAgo = 2) => ({
    date: shiftDate(TODAY, -daysAgo),
    priorImpactCount: sessionCount - 1,
    doneImpactId,
});

describe('the main track', () => {
    test('is squat, push, hinge, pull and carry at first', () => {
        expect(listPatterns(planLifts())).toEqual(['squat', 'push', 'hinge', 'pull', 'carry']);
    });

    test.each([
        ['low', [2, 2, 2, 2]],
        ['steady', [3, 3, 3, 3, 3]],
        ['strong', [4, 4, 3, 3, 3]],
    ])('on a %s day has the sets %j', (energy, expected) => {
        expect(planLifts({}, energy).map(({ targetSets }) => targetSets)).toEqual(expected);
    });

    test('uses the stored loads on a Strong day', () => {
        const listLoads = (energy) => planLifts({}, energy).map(({ targetLoad }) => targetLoad);
        expect(listLoads('strong')).toEqual(listLoads('steady'));
    });

    test.each([
        ['farmer-carry', 'core'],
        ['dead-bug', 'carry'],
    ])('follows %s with a %s lift', (lastFifthLiftId, expected) => {
        expect(listPatterns(planLifts({ lastFifthLiftId })).at(-1)).toBe(expected);
    });

    test.each([
        ['new', 'machine'],
        ['regular', 'barbell'],
    ])('gives a %s gym member a %s', (experience, expected) => {
        const [squat] = planLifts({ profile: { equipment: ['gym'], experience } });
        expect(getExercise(squat.exerciseId).implement).toBe(expected);
    });

    test('replaces a lift that stresses a flagged joint with its first eligible alternative', () => {
        expect(planLifts({ profile: { jointFlags: ['knee'] } })[0].exerciseId).toBe(
            getExercise('goblet-squat').altIds[0],
        );
    });
});

describe('a remembered swap', () => {
    const buildSwaps = (...ids) =>
        ids.slice(1).map((replacementId, index) => ({ exerciseId: ids[index], replacementId }));
    const planSquatId = (contextFields) => planLifts(contextFields)[0].exerciseId;

    test('replaces the planned lift', () => {
        expect(planSquatId({ rememberedSwaps: buildSwaps('goblet-squat', 'sit-to-stand') })).toBe('sit-to-stand');
    });

    test('follows a second swap from its replacement', () => {
        expect(planSquatId({ rememberedSwaps: buildSwaps('goblet-squat', 'sit-to-stand', 'step-up') })).toBe('step-up');
    });

    test('is passed over while it stresses a flagged joint', () => {
        expect(
            planSquatId({
                rememberedSwaps: buildSwaps('goblet-squat', 'dumbbell-split-squat'),
                profile: { jointFlags: ['wrist'] },
            }),
        ).toBe('goblet-squat');
    });

    test('ends at a cycle', () => {
        expect(planSquatId({ rememberedSwaps: buildSwaps('goblet-squat', 'step-up', 'goblet-squat') })).toBe('step-up');
    });
});

describe('impact contacts', () => {
    const countContacts = (contextFields, energy = 'steady') =>
        sumBy(
            filterBlock(buildSessionPlan(buildContext(contextFields), energy), 'impact'),
            ({ targetSets, reps }) => targetSets * reps,
        );

    test.each([
        [1, 20],
        [5, 20],
        [6, 30],
        [12, 40],
        [18, 50],
        [30, 50],
    ])('after %d sessions number %d', (sessionCount, expected) => {
        expect(countContacts({ lastSession: buildLastSession(sessionCount, 'heel-drop') })).toBe(expected);
    });

    test.each([
        ['she skipped the impact work', { lastSession: buildLastSession(6, null) }],
        ['she did balance work instead', { lastSession: buildLastSession(6, 'slow-heel-raise') }],
        ['she returns from a break', { lastSession: buildLastSession(20, 'stomp', 28) }],
        ['her knee is flagged', { lastSession: buildLastSession(20, 'heel-drop'), profile: { jointFlags: ['knee'] } }],
    ])('number 20 when %s', (name, contextFields) => {
        expect(countContacts(contextFields)).toBe(20);
    });
});

describe('Foundations', () => {
    const profile = { track: 'foundations', experience: 'new' };

    test('runs sessions 1 to 6, then repeats 4 to 6', () => {
        expect(createRange(0, 9).map(getNextFoundationsNumber)).toEqual([1, 2, 3, 4, 5, 6, 4, 5, 6, 4]);
    });

    test('starts with grip and carry', () => {
        expect(
            planLifts({ profile })
                .slice(0, 2)
                .map(({ exerciseId }) => exerciseId),
        ).toEqual(['dumbbell-hold', 'farmer-carry']);
    });

    test('holds only level 1 lifts, also after joint replacements', () => {
        const flaggedProfile = { ...profile, equipment: ['gym'], jointFlags: ['knee', 'wrist'] };
        const lifts = createRange(0, 5).flatMap((foundationsCount) =>
            planLifts({ profile: flaggedProfile, foundationsCount }),
        );
        expect(new Set(lifts.map(({ exerciseId }) => getExercise(exerciseId).level))).toEqual(new Set([1]));
    });

    test.each([
        ['dumbbells', 'dumbbell'],
        ['bands', 'band'],
        ['none', 'bag'],
    ])('with %s first teaches how to hold a %s', (equipment, expected) => {
        expect(findLesson(CATALOGUE, 1, [equipment]).title).toMatch(expected);
    });

    test.each([
        [5, false],
        [6, true],
    ])('after %d sessions offers the main track: %s', (foundationsCount, expected) => {
        expect(isMainTrackOffered({ profile, foundationsCount })).toBe(expected);
    });
});
