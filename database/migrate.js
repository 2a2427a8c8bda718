import { UserError } from '../utils/UserError';
import { MIGRATIONS } from './migrations';

/** Runs the pending migrations. The caller supplies the transaction. */
export const migrateSchema = async (connection, migrations = MIGRATIONS) => {
    const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
    if (storedVersion > migrations.length) {
        throw new UserError('Your records were saved by a newer version of Oakrise. Update the app to open them.');
    }
    for (let version = storedVersion; version < migrations.length; version += 1) {
        await connection.execAsync(migrations[version]);
        await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    }
};
