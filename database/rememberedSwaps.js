import { selectRecords, upsertRecord } from './rows';

export const selectRememberedSwaps = (connection) =>
    selectRecords(connection, 'SELECT * FROM rememberedSwaps ORDER BY exerciseId');

export const deleteRememberedSwap = (connection, exerciseId) =>
    connection.runAsync('DELETE FROM rememberedSwaps WHERE exerciseId = ?', [exerciseId]);

/** Also drops any swap away from the replacement, so that swaps never form a cycle. */
export const saveRememberedSwap = async (connection, swap) => {
    await deleteRememberedSwap(connection, swap.replacementId);
    if (swap.replacementId === swap.exerciseId) return;
    await upsertRecord(connection, 'rememberedSwaps', swap, ['exerciseId']);
};
