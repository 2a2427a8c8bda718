import { COOL_DOWN_EXERCISES } from './coolDown';
import { IMPACT_EXERCISES } from './impact';
import { CARRY_EXERCISES } from './lifts/carry';
import { CORE_EXERCISES } from './lifts/core';
import { BODYWEIGHT_HINGE_EXERCISES } from './lifts/hingeBodyweight';
import { LOADED_HINGE_EXERCISES } from './lifts/hingeLoaded';
import { BODYWEIGHT_PULL_EXERCISES } from './lifts/pullBodyweight';
import { LOADED_PULL_EXERCISES } from './lifts/pullLoaded';
import { BODYWEIGHT_PUSH_EXERCISES } from './lifts/pushBodyweight';
import { LOADED_PUSH_EXERCISES } from './lifts/pushLoaded';
import { BODYWEIGHT_SQUAT_EXERCISES } from './lifts/squatBodyweight';
import { LOADED_SQUAT_EXERCISES } from './lifts/squatLoaded';
import { WARM_UP_EXERCISES } from './warmUp';

export const EXERCISES = [
    ...BODYWEIGHT_SQUAT_EXERCISES,
    ...LOADED_SQUAT_EXERCISES,
    ...BODYWEIGHT_HINGE_EXERCISES,
    ...LOADED_HINGE_EXERCISES,
    ...BODYWEIGHT_PUSH_EXERCISES,
    ...LOADED_PUSH_EXERCISES,
    ...BODYWEIGHT_PULL_EXERCISES,
    ...LOADED_PULL_EXERCISES,
    ...CARRY_EXERCISES,
    ...CORE_EXERCISES,
    ...IMPACT_EXERCISES,
    ...WARM_UP_EXERCISES,
    ...COOL_DOWN_EXERCISES,
];
