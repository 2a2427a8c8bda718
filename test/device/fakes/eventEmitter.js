/** The event API of an Expo native module. */
export const createEventEmitter = () => {
    const subscriptions = new Set();
    return {
        addListener: (eventName, listener) => {
            const subscription = { eventName, listener };
            subscriptions.add(subscription);
            return { remove: () => subscriptions.delete(subscription) };
        },
        emit: (eventName, payload) => {
            for (const subscription of [...subscriptions]) {
                if (subscription.eventName === eventName) subscription.listener(payload);
            }
        },
    };
};
