import { generateHistory } from '../../dev/model/sampleHistory';
import { openStores } from '../../stores/openStores';
import { openTestApp } from '../support/testApp';

const TODAY = '2027-01-07';

/** The reads of a launch, Home and one whole session. */
const recordDailyReads = async (weekCount) => {
    const app = await openTestApp({ records: generateHistory({ today: TODAY, weekCount }) });
    const spies = ['getAllAsync', 'getFirstAsync'].map((method) => jest.spyOn(app.connection, method));
    await (await openStores(app.services)).plan.loadWeek(TODAY);
    await app.completeSession();

    const reads = spies.flatMap((spy) => spy.mock.calls);
    spies.forEach((spy) => spy.mockRestore());
    return { reads, connection: app.connection };
};

describe('with five years of history, a launch and a session', () => {
    let fiveYears;

    beforeAll(async () => {
        fiveYears = await recordDailyReads(260);
    });

    test('run as many queries as with one week', async () => {
        expect(fiveYears.reads).toHaveLength((await recordDailyReads(1)).reads.length);
    });

    test('never sort the result of a table scan', async () => {
        for (const [sql, params] of fiveYears.reads) {
            const steps = await fiveYears.connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params);
            const scanParents = steps
                .filter(({ detail }) => /^SCAN (sessions|sessionExercises|setLogs)/.test(detail))
                .map(({ parent }) => parent);
            const sorts = steps.filter(
                ({ detail, parent }) => detail.includes('TEMP B-TREE') && scanParents.includes(parent),
            );
            expect({ sql, sorts }).toEqual({ sql, sorts: [] });
        }
    });
});
