import { UserError } from '../utils/UserError';

const CLOCK_POLL_MS = 5000;

/**
 * Keeps the date, access, steps and the reminder current: at launch, on return to the app and as time passes.
 * No screen waits for these tasks. Returns a function that stops them.
 */
export const startBackgroundTasks = ({ services, stores, onError }) => {
    const defineTask = (task, failureMessage) => () =>
        task().catch((cause) => onError(new UserError(failureMessage, { cause })));

    const accessFailure = 'Your subscription status was not saved on this phone.';
    const recordLapse = defineTask(stores.access.recordLapse, accessFailure);
    const refreshEntitlement = defineTask(stores.access.refreshEntitlement, accessFailure);
    const syncSteps = defineTask(stores.steps.syncSteps, 'Your synced steps were not saved. Oakrise will try again.');
    const refreshReminder = defineTask(stores.reminders.refreshReminder, 'Your reminder could not be updated.');
    const clearExports = defineTask(() => services.files.clearExports(), 'An old export could not be removed.');

    const refreshAll = () => {
        stores.day.refreshToday();
        refreshEntitlement();
        syncSteps();
        refreshReminder();
    };

    const intervalId = setInterval(() => {
        stores.day.refreshToday();
        recordLapse();
    }, CLOCK_POLL_MS);

    const unsubscribers = [
        services.system.subscribeToForeground(refreshAll),
        services.billing.subscribe(refreshEntitlement),
        // A profile from Onboarding or a backup can arrive with step sync already on.
        stores.profile.state.subscribe((current, previous) => current.profile && !previous.profile && syncSteps()),
    ];

    refreshAll();
    // The app that received an export may read it late, so it is removed only at the next launch.
    clearExports();

    return () => {
        clearInterval(intervalId);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
};
