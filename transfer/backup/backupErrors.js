import { formatCount } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { quoteText } from '../quoteText';

const RECORD_LABELS = {
    sessions: 'session',
    sessionExercises: 'exercise',
    setLogs: 'set',
    checkIns: 'check-in',
    stepDays: 'step day',
    benchmarks: 'benchmark',
    liftStates: 'lift',
    rememberedSwaps: 'swap',
    weeklyTargets: 'weekly target',
};

const describeValue = (value) => {
    if (typeof value === 'string') return quoteText(value);
    if (Array.isArray(value)) return `a list of ${formatCount(value.length, 'item')}`;
    if (value === null) return 'empty';
    return typeof value === 'object' ? 'a record' : String(value);
};

const createRestoreError = (cause) => new UserError(`This backup can't be restored: ${cause}.`);

/** Names the record by its position in `table`, counted from 1, and by its id if it has one. */
export const createRecordError = ({ table, index, record }, cause) => {
    const idSuffix = typeof record?.id === 'string' ? ` (id ${quoteText(record.id)})` : '';
    return createRestoreError(`in ${RECORD_LABELS[table]} ${index + 1}${idSuffix}, ${cause}`);
};

const describeIssue = ({ input, message }, fieldPath) => {
    const field = fieldPath.map(({ key }) => key).join('.') || 'the entry';
    return input === undefined
        ? `${field} is missing`
        : `${field} is ${describeValue(input)}, but it must be ${message}`;
};

/** Converts a valibot issue of `backupSchema` to a UserError. */
export const createSchemaError = (issue) => {
    const [tableItem, recordItem, ...fieldPath] = issue.path;
    if (!recordItem || !(tableItem.key in RECORD_LABELS)) return createRestoreError(describeIssue(issue, issue.path));
    const location = { table: tableItem.key, index: recordItem.key, record: recordItem.value };
    return createRecordError(location, describeIssue(issue, fieldPath));
};
