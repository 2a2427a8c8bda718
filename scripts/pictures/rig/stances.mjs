/** Hip position of a figure standing upright on `PLANTED_FOOT`, in the side view. */
export const STANDING_HIP = [2, 86.35];
export const PLANTED_FOOT = { position: [0, 0] };
/** A leg kneeling on a mat with the toes tucked, under a hip at y = 47.4. */
export const KNEELING_LEG = { angles: [0, -101], pitch: 82 };
export const RELAXED_HAND = { angles: [-3, 9], shape: 'open' };
/** Front view. */
export const HAND_ON_HIP = { torsoPosition: [18.5, 10], pole: [1, 0, -0.9] };
