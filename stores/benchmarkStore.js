import { BENCHMARK_TYPES } from '../constants/domain';
import {
    deleteBenchmark,
    selectBenchmark,
    selectBenchmarksByType,
    selectOfferContext,
    upsertBenchmark,
} from '../database/benchmarks';

export const createBenchmarkStore = ({ services: { createId }, database, day, profile }) => {
    /** An unsaved result for today. It already has its id, so saving it twice stores one record. */
    const createDraft = (type, value) => ({ id: createId(), type, value, date: day.getToday() });

    const saveResult = ({ id, type, value, date }) =>
        database.write(async (connection) => {
            const storedResult = await selectBenchmark(connection, id);
            // After travelling west, a stored result can lie after today. It stays editable on that date.
            if (storedResult?.date !== date) day.assertNotFuture(date);
            await upsertBenchmark(connection, { id, type, value, date });
        });

    /** One `{ type, latest, previous }` for each type. A result that does not exist is undefined. */
    const loadLatestResults = () =>
        database.read((connection) =>
            Promise.all(
                BENCHMARK_TYPES.map(async (type) => {
                    const [latest, previous] = await selectBenchmarksByType(connection, type, 2);
                    return { type, latest, previous };
                }),
            ),
        );

    return {
        createDraft,
        saveResult,
        removeResult: (id) => database.write((connection) => deleteBenchmark(connection, id)),
        loadResults: (type) => database.read((connection) => selectBenchmarksByType(connection, type)),
        loadLatestResults,
        loadOfferContext: () => database.read(selectOfferContext),
        dismissOffer: () => profile.saveChanges({ benchmarkOfferDismissedOn: day.getToday() }),
    };
};
