/** Returns a function that runs async tasks one at a time, in order. A failed task does not stall the next. */
export const createTaskQueue = () => {
    let tail = Promise.resolve();
    return (task) => {
        const result = tail.then(task);
        // The caller receives the rejection through `result`.
        tail = result.catch(() => {});
        return result;
    };
};
