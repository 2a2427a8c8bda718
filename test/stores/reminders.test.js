import { buildRecords } from '../support/records';
import { openTestApp } from '../support/testApp';

const readReminder = ({ stores, services }) => ({
    savedTime: stores.profile.getProfile().reminderTime,
    scheduledTimes: services.reminders.getScheduledTimes(),
});

const openWithReminder = () => openTestApp({ records: buildRecords({ profile: { reminderTime: '08:00' } }) });

test('a restored backup schedules its reminder', async () => {
    expect(readReminder(await openWithReminder())).toEqual({ savedTime: '08:00', scheduledTimes: ['08:00'] });
});

test('a new time replaces the old one', async () => {
    const app = await openWithReminder();
    await app.stores.reminders.saveReminderTime('18:30');
    expect(readReminder(app)).toEqual({ savedTime: '18:30', scheduledTimes: ['18:30'] });
});

test('turning the reminder off cancels it', async () => {
    const app = await openWithReminder();
    await app.stores.reminders.saveReminderTime(null);
    expect(readReminder(app)).toEqual({ savedTime: null, scheduledTimes: [] });
});

test('a refused permission saves no time', async () => {
    const app = await openTestApp();
    app.settings.notifications = 'refused';
    expect(await app.stores.reminders.saveReminderTime('08:00')).toBe(false);
    expect(readReminder(app)).toEqual({ savedTime: null, scheduledTimes: [] });
});

test('a time that cannot be saved leaves the old reminder scheduled', async () => {
    const app = await openWithReminder();
    app.connection.runAsync = () => Promise.reject(new Error('disk full'));
    await expect(app.stores.reminders.saveReminderTime('18:30')).rejects.toThrow('disk full');
    expect(readReminder(app)).toEqual({ savedTime: '08:00', scheduledTimes: ['08:00'] });
});
