/** Hip position of a figure standing upright on `PLANTED_FOOT`, in the side view. */
export const STANDING_HIP = [2, 86.35];
export const PLANTED_FOOT = { position: [0, 0] };
/** A leg kneeling on a mat with the toes tucked, under a hip at y = 47.4. */
export const KNEELING_LEG = { angles: [0, -101], pitch: 82 };
export const RELAXED_HAND = { angles: [-3, 9], shape: 'open' };
/** Front view. */
export const HAND_ON_HIP = { torsoPosition: [18.5, 10], pole: [1, 0, -0.9] };
/** On her back on a mat, head to the left, with the knees bent and the feet flat. */
export const SUPINE_ON_MAT = { position: [0, 12], lean: -90.5, neckFlexion: 2, feet: { position: [46, 1.5] } };
/** Face down on a mat, head to the right, with the arms by her sides and the palms down. */
export const PRONE_ON_MAT = {
    position: [0, 12],
    lean: 85.5,
    neckFlexion: 3,
    feet: { angles: [-83, -93], pitch: 152 },
    hands: { position: [-10.2, 4.1], pole: [0, 0, 1], heading: -90, shape: 'flat', isMirrored: true },
};
/** Hinged in a split stance, with the near arm hanging and the far hand on a seat whose edge is at x = 48. */
export const SUPPORTED_ROW_STANCE = {
    position: [-11, 82],
    lean: 74,
    neckFlexion: -4,
    nearFoot: { position: [-24, 0] },
    farFoot: { position: [4, 0] },
    nearHand: { angles: [-2, -1] },
    farHand: { position: [58, 46.6], heading: 90, shape: 'flat' },
};
