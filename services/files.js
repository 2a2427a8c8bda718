/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size In bytes, so that a caller can reject a large file before reading it.
 * @property {() => Promise<string>} readText
 *
 * @typedef {object} Files The share methods also resolve when the share sheet is cancelled.
 * @property {(file: {fileName: string, text: string, mimeType: string}) => Promise<void>} shareText
 * @property {(file: {fileName: string, html: string}) => Promise<void>} sharePdf Sets the paper size and the page
 *     margins; `html` sets neither.
 * @property {() => Promise<PickedFile|null>} pickFile Null when the picker is cancelled.
 * @property {() => Promise<void>} clearExports Deletes the cached copies of shared, printed and picked files.
 */
export {};
