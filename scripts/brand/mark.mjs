const CANVAS_SIZE = 1024;

// One edge of an upright oak leaf, from the tip to the lowest lobe. The midrib is the y axis.
const LOBES = [
    'M0 -376 C42 -374 70 -334 70 -286 C70 -258 60 -236 58 -214 C56 -190 78 -183 93 -200',
    'C108 -217 123 -236 150 -236 C179 -236 194 -212 194 -184 C194 -130 148 -100 120 -68',
    'C103 -49 120 -27 142 -38 C162 -48 179 -63 202 -63 C229 -63 244 -43 244 -18',
    'C244 40 172 66 122 93 C99 105 107 131 132 126 C160 120 182 130 182 154 C182 184 146 204 106 215',
].join(' ');
const STEM_HALF = `${LOBES} C54 229 30 250 30 304 L32 384 A16 16 0 0 1 0 384 Z`;
const PLAIN_HALF = `${LOBES} C64 227 26 240 0 272 Z`;
const MIDRIB_HALF_WIDTH = 13;

const drawHalf = (path, color, direction) =>
    `<path d="${path}" transform="scale(${direction} 1) translate(${MIDRIB_HALF_WIDTH} 0)"
        fill="${color}" stroke="${color}" stroke-width="8" stroke-linejoin="round"/>`;

/** At `scale` 1 the leaf fits a centered circle whose diameter is 80% of the canvas. */
export const drawLeaf = ([stemHalfColor, plainHalfColor], scale) =>
    `<g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) scale(${scale}) rotate(35)">
        ${drawHalf(STEM_HALF, stemHalfColor, -1)}${drawHalf(PLAIN_HALF, plainHalfColor, 1)}
    </g>`;

export const drawBackground = (cornerRadius) =>
    `<linearGradient id="background" x2="0" y2="1">
        <stop stop-color="#0F635F"/><stop offset="1" stop-color="#074947"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#background)"/>`;

export const createSvg = (layers) =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers.join('')}</svg>`;
