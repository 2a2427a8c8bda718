export const createReminderStore = ({ services: { reminders }, profile }) => {
    /** Makes the scheduled reminder match the profile, in the current time zone. Never prompts. */
    const refreshReminder = async () => {
        const reminderTime = profile.getProfile()?.reminderTime;
        if (!reminderTime) await reminders.cancel();
        else if (!(await reminders.reschedule(reminderTime))) await profile.saveChanges({ reminderTime: null });
    };

    /** Sets or, for null, clears the reminder. Returns false, and saves nothing, when permission is refused. */
    const saveReminderTime = async (reminderTime) => {
        if (reminderTime && !(await reminders.schedule(reminderTime))) return false;
        try {
            await profile.saveChanges({ reminderTime });
        } finally {
            await refreshReminder();
        }
        return true;
    };

    return { refreshReminder, saveReminderTime };
};
