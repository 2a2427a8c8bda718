/**
 * @typedef {{new: number, some: number, regular: number}} ByExperience
 *
 * @typedef {object} Exercise
 * @property {string} id
 * @property {string} name
 * @property {string[]} aliases Other names for the same movement, for search.
 * @property {'warmUp'|'impact'|'lift'|'coolDown'} block
 * @property {'squat'|'hinge'|'push'|'pull'|'carry'|'impact'|'core'} pattern
 * @property {1|2|3} level
 * @property {string[]} equipment Any one of these is enough.
 * @property {string[]} jointStress
 * @property {string[]} altIds Same block and pattern, best first.
 * @property {string|null} easierId
 * @property {string|null} harderId
 * @property {string[]} steps
 * @property {string} breathing
 * @property {string} mistake
 * @property {{primary: string[], secondary: string[]}} muscles Slugs of react-native-body-highlighter.
 * @property {string} imageKey
 * @property {'reps'|'seconds'} measure
 * @property {boolean} isPerSide The reps or seconds are done on each side.
 * @property {'kg'|'band'|'bodyweight'} loadType
 * @property {'dumbbell'|'dumbbellPair'|'machine'|'barbell'|null} implement Set when `loadType` is kg.
 * @property {{kg: {min: number, max: number}, lb: {min: number, max: number}}|null} loadRange Machines and barbells.
 * @property {{kg: ByExperience, lb: ByExperience}|{rank: ByExperience}|null} firstLoads
 * @property {string|null} householdLoad What she holds in a bodyweight exercise, such as "a loaded bag".
 * @property {number|null} fixedReps The dose of a warm-up, cool-down or stage 0 exercise; timed ones use SECONDS_PER_REP.
 * @property {0|1|2|3|null} impactStage Impact block only: 0 balance, 1 gentle heel drops, 2 firm drops and stomps, 3 jumps.
 *
 * @typedef {string[]} Slot Exercise ids, best first. The first that matches the equipment fills the slot; if it
 * stresses a flagged joint, its first eligible alternative does.
 *
 * @typedef {object} Program
 * @property {Slot[]} warmUp
 * @property {Record<0|1|2, Slot[]>} impact By impact stage.
 * @property {Record<'squat'|'push'|'hinge'|'pull'|'carry'|'core', Record<'new'|'some'|'regular', Slot>>} lifts
 * @property {Slot[]} coolDown
 *
 * @typedef {{id: string, equipment: string[], title: string, paragraphs: string[], imageKey: string}} Lesson
 *
 * @typedef {object} FoundationsSession
 * @property {number} number 1 to 6.
 * @property {string} title
 * @property {Lesson[]} lessons The first that matches the equipment is shown.
 * @property {Slot[]} lifts
 *
 * @typedef {object} Catalogue
 * @property {Exercise[]} exercises
 * @property {Map<string, Exercise>} exercisesById
 * @property {Program} program
 * @property {FoundationsSession[]} foundations
 */
export {};
