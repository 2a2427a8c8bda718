/**
 * @typedef {'granted'|'refused'|'unavailable'|'needsInstall'|'noData'} StepAccess `needsInstall` means that Health
 *     Connect must be installed or updated. `noData` means that HealthKit, which hides a refusal, returned no steps
 *     for the last 14 days.
 *
 * @typedef {object} Steps
 * @property {'Apple Health'|'Health Connect'} storeName
 * @property {() => Promise<StepAccess>} requestAccess The only method that prompts. Never rejects.
 * @property {(dayCount: number) => Promise<{date: string, steps: number}[]>} readDays Totals for the last
 *     `dayCount` local days including today, oldest first. Omits days without data. Rejects with a StepsError.
 * @property {() => Promise<void>} openSettings Opens the health store, or its install page after `needsInstall`.
 */

export class StepsError extends Error {
    name = 'StepsError';

    /**
     * @param {'refused'|'unavailable'} code
     * @param {{cause?: unknown}} [options]
     */
    constructor(code, options) {
        super(`Step query ended with code "${code}"`, options);
        this.code = code;
    }
}
