/**
 * @typedef {object} Series
 * @property {'bars'|'line'|'area'|'dots'|'threshold'} type
 * @property {string} color A key of the palette.
 * @property {(number|null)[]} values One for each position of the chart. Null is a gap.
 * @property {boolean[]} [segmentStarts] True where a line starts again. By default it does so after each null.
 * @property {string} [label] Its name in the legend.
 *
 * @typedef {object} Panel One value axis. The panels of a chart share its time axis.
 * @property {string} key
 * @property {string} [title]
 * @property {(index: number) => string} [describeValue] Shown beside `title` for the selected position.
 * @property {boolean} [isCompact]
 * @property {{value: number, label: string}[]} ticks Ascending. The first and the last bound the axis.
 * @property {Series[]} series Later ones are drawn on top.
 *
 * @typedef {object} Chart
 * @property {string} name The accessible name.
 * @property {number[]} positions Ascending, from 0 to 1 on the time axis.
 * @property {number} [slotWidth] The fraction of the time axis that each position covers, for a chart of weeks.
 * @property {{position: number, label: string}[]} timeTicks The start, optionally the middle, and the end, or one tick.
 * @property {Panel[]} panels
 * @property {number} defaultIndex
 * @property {(index: number) => {figure: string, caption: string, detail: string}} getReading
 * @property {string} summary The chart's finding in words.
 */
export {};
