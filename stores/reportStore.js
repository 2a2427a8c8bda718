import { BENCHMARKS } from '../content/benchmarks';
import { CATALOGUE } from '../content/catalogue';
import { selectBenchmarks } from '../database/benchmarks';
import { selectProfile } from '../database/profile';
import {
    selectDateBounds,
    selectLiftHistories,
    selectNotes,
    selectRecordCounts,
    selectWeeklySums,
} from '../database/progress';
import { hasRecords, sumWeeks } from '../training/progress/buckets';
import { listLifts } from '../training/progress/lifts';
import { renderReport } from '../transfer/report/renderReport';
import { UserError } from '../utils/UserError';

export const createReportStore = ({ services: { files }, database, day }) => {
    /** @returns {Promise<import('../transfer/report/renderReport').ReportData>} */
    const loadReportData = (period) =>
        database.read(async (connection) => {
            const weeks = await selectWeeklySums(connection, period);
            return {
                period,
                weeks,
                totals: sumWeeks(weeks),
                profile: await selectProfile(connection),
                bounds: await selectDateBounds(connection),
                lifts: listLifts(await selectLiftHistories(connection, period), CATALOGUE),
                benchmarks: await selectBenchmarks(connection, period),
                notes: await selectNotes(connection, period),
            };
        });

    const shareReport = async ({ period, includesNotes }) => {
        const data = await loadReportData(period);
        if (!hasRecords(data) && data.benchmarks.length === 0) {
            throw new UserError('Nothing was recorded between these dates. Choose another period.');
        }
        await files.sharePdf({
            fileName: `oakrise-report-${period.from}-to-${period.to}.pdf`,
            html: renderReport(data, { includesNotes, today: day.getToday(), protocols: BENCHMARKS }),
        });
    };

    return {
        loadDateBounds: () => database.read(selectDateBounds),
        loadRecordCounts: (period) => database.read((connection) => selectRecordCounts(connection, period)),
        shareReport,
    };
};
