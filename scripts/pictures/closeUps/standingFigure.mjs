import { PALETTE } from '../drawing/palette.mjs';
import { drawEllipse, joinMarkup } from '../drawing/svg.mjs';
import { drawFigure } from '../figure/figure.mjs';
import { resolveEnvironment } from '../rig/environment.mjs';

/** A figure standing at the origin with her props and floor shadow, in centimeters. */
export const drawStandingFigure = (skeleton, woman, props) =>
    joinMarkup(
        drawEllipse([skeleton.view === 'side' ? 8 : 0, -0.2], 24, 2.8, PALETTE.shadow, 0.25),
        drawFigure(skeleton, woman, resolveEnvironment({ props }, skeleton), false),
    );
