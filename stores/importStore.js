import { CATALOGUE } from '../content/catalogue';
import { IMPORT_NAMES } from '../content/importNames';
import { insertImport, selectImportKeys } from '../database/imports';
import { selectLiftStates } from '../database/liftStates';
import { matchExercises } from '../transfer/import/matchExercises';
import { parseWorkoutFile } from '../transfer/import/parseWorkoutFile';
import { planImport } from '../transfer/import/planImport';
import { pickTextFile } from './pickTextFile';

/**
 * @typedef {object} ImportChoices A parsed file with what she has decided about it.
 * @property {object} parsedFile
 * @property {'kg'|'lb'|null} units Needed only when `parsedFile.needsUnits`.
 * @property {{name: string, setCount: number, exerciseId: string|null}[]} matches
 */

export const createImportStore = ({ services: { files, createId }, database, day }) => {
    /** @returns {Promise<ImportChoices|null>} Null when she cancels the picker. */
    const pickWorkoutFile = async () => {
        const file = await pickTextFile(files);
        if (!file) return null;
        const parsedFile = parseWorkoutFile(file.text, { today: day.getToday() });
        return { parsedFile, units: null, matches: matchExercises(parsedFile.workouts, CATALOGUE, IMPORT_NAMES) };
    };

    const readPlan = async (connection, choices) =>
        planImport({
            ...choices,
            existingImportKeys: await selectImportKeys(connection),
            liftStates: await selectLiftStates(connection),
            catalogue: CATALOGUE,
            createId,
        });

    // Planning again inside the transaction makes a repeated request add nothing.
    const applyImport = (choices, onProgress) =>
        database.write(async (connection) => {
            const plan = await readPlan(connection, choices);
            await insertImport(connection, plan, onProgress);
            return plan.summary;
        });

    const previewImport = (choices) => database.read((connection) => readPlan(connection, choices));

    return { pickWorkoutFile, previewImport, applyImport };
};
