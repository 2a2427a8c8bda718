import { joinMarkup } from '../drawing/svg.mjs';

/**
 * @typedef {object} PropPart SVG markup under any of LAYER_NAMES, and the geometry that the checks use.
 * @property {number[][][]} [surfaces] Line segments that can support the body.
 * @property {{left: number, right: number, top: number}[]} [solids] Floor-standing blocks that no joint may enter.
 * @property {{position: number[], kilograms: number}[]} [loads] Carried masses.
 * @property {string[]} [heldBy] The sides whose hands hold the prop.
 * @property {number[]} [footprint] The x range of its floor shadow.
 * @property {number} [floorHeight]
 *
 * @typedef {PropPart | Prop[] | ((skeleton: object) => Prop)} Prop
 */

const LAYER_NAMES = ['background', 'far', 'betweenLegs', 'overTorso', 'near', 'foreground'];
const FLOOR_HALF_WIDTH = 1000;

export const createLevelSurface = (left, right, y) => [left, right].map((x) => [x, y]);
export const createUprightSurface = (x, height) => [0, height].map((y) => [x, y]);

const resolveProp = (prop, skeleton) => {
    if (typeof prop === 'function') return resolveProp(prop(skeleton), skeleton);
    return Array.isArray(prop) ? prop.flatMap((child) => resolveProp(child, skeleton)) : [prop];
};

/** Merges the floor and all of a picture's props for one skeleton. */
export const resolveEnvironment = ({ props = [] }, skeleton) => {
    const parts = resolveProp(props, skeleton);
    const collectField = (field) => parts.flatMap((part) => part[field] ?? []);
    const floorHeight = Math.max(0, ...collectField('floorHeight'));
    const floor = createLevelSurface(-FLOOR_HALF_WIDTH, FLOOR_HALF_WIDTH, floorHeight);
    return {
        floorHeight,
        layers: Object.fromEntries(LAYER_NAMES.map((name) => [name, joinMarkup(collectField(name))])),
        surfaces: [floor, ...collectField('surfaces')],
        solids: collectField('solids'),
        loads: collectField('loads'),
        heldBy: collectField('heldBy'),
        footprint: collectField('footprint'),
    };
};
