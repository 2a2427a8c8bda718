/** The values from `first` up to and including `last`. */
export const createRange = (first, last, step = 1) =>
    Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export const indexBy = (items, field) => new Map(items.map((item) => [item[field], item]));

export const toggleItem = (items, item) =>
    items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Turns `{ value: label }` into the options of a ChipGroup. */
export const toOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
