/**
 * @typedef {object} Services What an entry point passes to RootLayout.
 * @property {import('./billing').Billing} billing
 * @property {import('./reminders').Reminders} reminders
 * @property {import('./steps').Steps} steps
 * @property {import('./files').Files} files
 * @property {System} system
 * @property {PrivacyLink} privacyLink
 * @property {Flags} flags
 * @property {Clock} clock
 * @property {Feedback} feedback
 * @property {() => Promise<object>} openConnection Opens the SQLite connection, unconfigured and unmigrated.
 * @property {() => string} createId Returns a random UUID.
 * @property {Function} TimePicker A component with the props `time` (`HH:mm`), `onChange(time)` and `onClose()`.
 * @property {() => Promise<void>} prepareCharts Must resolve before Skia is imported.
 *
 * @typedef {object} System
 * @property {(listener: () => void) => () => void} subscribeToForeground
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => 'kg'|'lb'} getDefaultUnits
 * @property {() => number} useFontScale A React hook that returns the system text scale.
 *
 * @typedef {object} PrivacyLink
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` once each time Health Connect's
 *     privacy link opens the app, including a launch that preceded the subscription.
 *
 * @typedef {object} Flags The subset of AsyncStorage that the app uses.
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {object} Clock
 * @property {() => Date} now
 *
 * @typedef {object} Feedback Neither method throws or needs to be awaited.
 * @property {() => void} playTick A light haptic.
 * @property {() => void} playChime A haptic and a chime that mixes with other audio.
 */
export {};
