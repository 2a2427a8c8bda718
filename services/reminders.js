/**
 * @typedef {object} Reminders One daily local notification. `time` is a local `HH:mm`.
 * @property {(time: string) => Promise<boolean>} schedule Prompts for permission if needed and replaces the
 *     existing reminder. False when permission is refused.
 * @property {(time: string) => Promise<boolean>} reschedule Schedules in the current time zone without prompting.
 *     False when permission is no longer granted.
 * @property {() => Promise<void>} cancel Cancels the daily reminder.
 * @property {() => Promise<void>} cancelAll Removes every scheduled and delivered notification of the app.
 */
export {};
