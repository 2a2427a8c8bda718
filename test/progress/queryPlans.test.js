import {
    countCompletedSessions,
    selectCheckInComparison,
    selectDateBounds,
    selectLiftHistories,
    selectNotes,
    selectRecordCounts,
    selectWeeklySums,
} from '../../database/progress';
import { openTestApp } from '../support/testApp';
import { TODAY } from './support';

const TABLE_ACCESS_PATTERN = /^(SCAN|SEARCH) (sessions|sessionExercises|setLogs|checkIns|stepDays|benchmarks)\b/;
const BOUNDED_SEARCH_PATTERN =
    /^SEARCH \w+ (EXISTS )?USING (COVERING )?INDEX \w+ \((date|sessionId|sessionExerciseId)[=>]/;

/** The steps of EXPLAIN QUERY PLAN that read a table, for each statement that `runQuery` executes. */
const listTableAccesses = async (runQuery) => {
    const { connection } = await openTestApp();
    const spies = [jest.spyOn(connection, 'getAllAsync'), jest.spyOn(connection, 'getFirstAsync')];
    await runQuery(connection, { from: '2026-11-16', to: TODAY });

    const statements = spies.flatMap((spy) => spy.mock.calls);
    const plans = await Promise.all(
        statements.map(([sql, params]) => connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)),
    );
    const accesses = plans
        .flat()
        .map(({ detail }) => detail)
        .filter((detail) => TABLE_ACCESS_PATTERN.test(detail));
    expect(accesses).not.toHaveLength(0);
    return accesses;
};

test.each([selectWeeklySums, selectLiftHistories, selectCheckInComparison, selectRecordCounts, selectNotes])(
    '%p reads only the rows of its period',
    async (runQuery) => {
        for (const access of await listTableAccesses(runQuery)) expect(access).toMatch(BOUNDED_SEARCH_PATTERN);
    },
);

test('selectDateBounds reads only the ends of the date indexes', async () => {
    for (const access of await listTableAccesses(selectDateBounds)) expect(access).toMatch(/^SEARCH .* INDEX/);
});

test('countCompletedSessions reads an index and no table row', async () => {
    expect(await listTableAccesses(countCompletedSessions)).toEqual([expect.stringContaining('COVERING INDEX')]);
});
