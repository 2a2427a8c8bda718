import { buildStepsChart } from '../../app/progress/charts/stepsChart';
import { buildStrengthChart, describeGain } from '../../app/progress/charts/strengthChart';
import { buildTargetChart } from '../../app/progress/charts/targetChart';
import { buildTrainingChart } from '../../app/progress/charts/trainingChart';
import { SYMPTOMS } from '../../training/progress/symptoms';
import { convertToKg } from '../../utils/units';
import { buildCheckIn, buildStepDay } from '../support/records';
import { listDates, loadOverview, TODAY } from './support';

const [SLEEP, , , HOT_FLASHES] = SYMPTOMS;
const PUSH_UP_SESSION = { date: TODAY, exerciseId: 'wall-push-up', load: null };

const getDefaultReading = (chart) => chart.getReading(chart.defaultIndex);
const listValues = (chart) => chart.panels[0].series[0].values;
const listTickLabels = (chart) => chart.panels[0].ticks.map(({ label }) => label);

describe('the strength chart', () => {
    const loadLift = async (loads, { exerciseId, profile } = {}) => {
        const sessions = listDates('2027-01-01', loads.length, 2).map((date, index) => ({
            date,
            exerciseId,
            load: loads[index],
        }));
        const overview = await loadOverview({ sessions, profile });
        const [lift] = overview.lifts;
        return { chart: buildStrengthChart(lift, overview), gainText: describeGain(lift, overview.profile) };
    };

    test.each([
        [[9], 'Your first point is 12 kg on 1 Jan.'],
        [[9, 9, 9], 'Holding at 12 kg over 3 sessions.'],
        [[9, 15, 12], 'From 12 kg on 1 Jan to 16 kg on 5 Jan, over 3 sessions. Your best was 20 kg on 3 Jan.'],
    ])('summarizes the loads %j', async (loads, expected) => {
        expect((await loadLift(loads)).chart.summary).toContain(expected);
    });

    test.each([
        [[6, 10], 'Up 5.3 kg'],
        [[10, 10], null],
        [[10, 6], null],
    ])('tags only a rise, for the loads %j', async (loads, expected) => {
        expect((await loadLift(loads)).gainText).toBe(expected);
    });

    test('labels a band axis with her band names', async () => {
        const { chart } = await loadLift([1, 3], { exerciseId: 'band-row' });
        expect(listTickLabels(chart)).toEqual(['Yellow', 'Red', 'Green']);
    });

    test('labels a band axis with ranks when a name is long', async () => {
        const bands = [
            { name: 'Extra light loop', color: 'tan' },
            { name: 'Red', color: 'red' },
        ];
        const { chart } = await loadLift([1, 2], { exerciseId: 'band-row', profile: { bands } });
        expect(listTickLabels(chart)).toEqual(['No. 1', 'No. 2']);
    });
});

describe('the training chart', () => {
    const loadChart = async (description, symptom = SLEEP) =>
        buildTrainingChart(await loadOverview(description), symptom);

    test.each([
        ['weights', { sessions: [{ date: TODAY }] }, ['volume'], '100 kg'],
        ['no weights', { sessions: [PUSH_UP_SESSION] }, ['reps'], '10 reps'],
        ['both', { sessions: [{ date: TODAY }, PUSH_UP_SESSION] }, ['volume', 'reps'], '100 kg'],
        ['only check-ins', { checkIns: [buildCheckIn(TODAY)] }, ['symptom'], '3.0 of 5'],
    ])('draws what she has, with %s', async (name, description, panelKeys, figure) => {
        const chart = await loadChart(description);
        expect(chart.panels.map(({ key }) => key)).toEqual(panelKeys);
        expect(getDefaultReading(chart).figure).toBe(figure);
    });

    test('shows 3 × 10 at 15 lb as 450 lb', async () => {
        const sessions = [{ date: TODAY, load: convertToKg(15, 'lb'), reps: [10, 10, 10] }];
        expect(getDefaultReading(await loadChart({ sessions, profile: { units: 'lb' } })).figure).toBe('450 lb');
    });

    test('opens on the latest week with training', async () => {
        const chart = await loadChart({ sessions: [{ date: '2026-12-30' }] });
        expect(getDefaultReading(chart).detail).toBe('Week of 28 Dec');
    });

    test('tells a week with no hot flashes from a week with no check-in', async () => {
        const checkIns = [buildCheckIn('2026-12-21', { hotFlashes: 0 }), buildCheckIn(TODAY, { hotFlashes: 4 })];
        expect(listValues(await loadChart({ checkIns }, HOT_FLASHES)).slice(-3)).toEqual([0, null, 4]);
    });

    test('says how many check-ins the overlay rests on', async () => {
        const checkIns = [buildCheckIn('2027-01-04', { sleep: 2 }), buildCheckIn(TODAY, { sleep: 5 })];
        expect((await loadChart({ checkIns })).summary).toContain('Sleep averaged 3.5 of 5 over 2 check-ins.');
    });
});

describe('the steps chart', () => {
    test('leaves a week with no count as a gap', async () => {
        const stepDays = [buildStepDay('2026-12-21', 3000), buildStepDay('2026-12-27', 4000), buildStepDay(TODAY, 500)];
        expect(listValues(buildStepsChart(await loadOverview({ stepDays }))).slice(-3)).toEqual([7000, null, 500]);
    });

    test('averages a group of weeks over those that have a count', async () => {
        const stepDays = [buildStepDay('2024-01-08', 100), buildStepDay('2026-12-28', 3000), buildStepDay(TODAY, 5000)];
        const chart = buildStepsChart(await loadOverview({ stepDays }, { rangeKey: 'all' }));
        expect(getDefaultReading(chart)).toEqual({
            figure: '4,000',
            caption: 'steps a week',
            detail: '3 weeks from 21 Dec · 2 days',
        });
    });
});

describe('the target chart', () => {
    test.each([
        [1, '1 of 3'],
        [3, '1 week'],
    ])('with %i of 3 sessions leads with "%s"', async (sessionCount, expected) => {
        const overview = await loadOverview({ sessions: Array(sessionCount).fill({ date: TODAY }) });
        expect(getDefaultReading(buildTargetChart(overview)).figure).toBe(expected);
    });
});

test.each([buildTrainingChart, buildStepsChart, buildTargetChart])('%p is null with no records', async (buildChart) => {
    expect(buildChart(await loadOverview({}), SLEEP)).toBeNull();
});
