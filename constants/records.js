/**
 * The stored records. A date is a local `yyyy-MM-dd` string and a timestamp is an ISO 8601 instant.
 * A load is unrounded kg, a band's rank, or null for bodyweight.
 *
 * @typedef {object} Profile
 * @property {string} id
 * @property {string[]} equipment
 * @property {'new'|'some'|'regular'} experience
 * @property {number} sessionsPerWeek
 * @property {string[]} jointFlags
 * @property {number} stepTarget
 * @property {boolean} stepSync
 * @property {'kg'|'lb'} units
 * @property {string|null} reminderTime `HH:mm`.
 * @property {'foundations'|'main'} track
 * @property {string} createdAt
 * @property {number[]|null} ownedWeights Dumbbells in kg; null selects the default ladder.
 * @property {{name: string, color: string}[]|null} bands Lightest first; null selects DEFAULT_BANDS.
 * @property {'standard'|'heelDropsOnly'|'off'} impact
 * @property {string|null} lastExportAt
 * @property {string|null} benchmarkOfferDismissedOn
 *
 * @typedef {object} Session
 * @property {string} id
 * @property {string} date
 * @property {string} weekStart
 * @property {'low'|'steady'|'strong'} energy
 * @property {'planned'|'active'|'completed'|'abandoned'} status
 * @property {string} startedAt
 * @property {string|null} endedAt
 * @property {'foundations'|'main'} track
 * @property {number|null} foundationsNumber 1 to 6.
 * @property {string[]|null} equipment What the session was built for; null falls back to the profile.
 * @property {boolean} isAway Built for equipment other than the profile's.
 * @property {number} priorImpactCount Sessions with impact work before this one, since her last break.
 * @property {{kind: 'rest'|'set', startedAt: string, endsAt: string}|null} timer The running countdown.
 * @property {'app'|'manual'|'strong'|'hevy'} source
 * @property {string|null} title The workout name in an imported file.
 * @property {string|null} importKey Identifies an imported workout, so that it is imported once.
 *
 * @typedef {object} SessionExercise
 * @property {string} id
 * @property {string} sessionId
 * @property {string} exerciseId A catalogue id, or `imported:<name>` together with `importedName`.
 * @property {string|null} originalExerciseId
 * @property {number} order
 * @property {number} targetSets
 * @property {number} targetReps The reps that earn the next load.
 * @property {number|null} targetLoad
 * @property {number} reps Today's reps.
 * @property {'warmUp'|'impact'|'lift'|'coolDown'} block
 * @property {'kg'|'band'|'bodyweight'} loadType Copied from the catalogue for SQL aggregates.
 * @property {'reps'|'seconds'} measure Copied from the catalogue for SQL aggregates.
 * @property {string|null} reason The code of the reason for today's load and reps.
 * @property {LiftState|null} stateBefore The lift's stored state before this session; null if it had none.
 * @property {number|null} chosenNextLoad The load picked in the summary in place of the suggested one.
 * @property {boolean} isSwappedOut Replaced after some of its sets were done.
 * @property {string|null} importedName The name of an imported exercise that has no catalogue match.
 *
 * @typedef {object} SetLog A set that has no SetLog yet shows its exercise's prescription.
 * @property {string} id
 * @property {string} sessionExerciseId
 * @property {number} setNo From 1.
 * @property {number} reps For a timed set, whole multiples of SECONDS_PER_REP.
 * @property {number|null} load
 * @property {'easy'|'right'|'hard'|null} effort
 * @property {boolean} done
 * @property {number|null} seconds The exact duration of a timed set; null means reps × SECONDS_PER_REP.
 * @property {boolean} isWarmUp Marked as a warm-up set in an imported file.
 *
 * @typedef {object} LiftState
 * @property {string} exerciseId
 * @property {number|null} workingLoad
 * @property {string|null} lastProgressAt
 * @property {number} reps
 * @property {number} targetReps
 * @property {number} hardCount Consecutive sessions with a hard rating.
 * @property {string|null} lastDoneOn
 * @property {string|null} reason The code of the rule that produced this state.
 *
 * @typedef {{exerciseId: string, replacementId: string}} RememberedSwap
 * @typedef {{weekStart: string, sessionsPerWeek: number, stepTarget: number}} WeeklyTarget Holds from `weekStart` on.
 * @typedef {{id: string, date: string, sleep: number, mood: number, joints: number, hotFlashes: number, note: string}} CheckIn
 * @typedef {{date: string, steps: number, source: 'sync'|'manual'}} StepDay
 * @typedef {{id: string, type: 'sitToStand30s'|'wallPushups'|'plank', value: number, date: string}} Benchmark
 */
export {};
