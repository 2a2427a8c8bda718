/** HTML that is already escaped. */
class Markup {
    constructor(source) {
        this.source = source;
    }
}

const escapeText = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const serializeValue = (value) => {
    if (value instanceof Markup) return value.source;
    if (Array.isArray(value)) return value.map(serializeValue).join('');
    return value === null || value === false ? '' : escapeText(String(value));
};

/**
 * A template tag that escapes each value unless it is itself a result of this tag. Arrays are concatenated, and null
 * and false render nothing. The result's `source` is the HTML string.
 */
export const html = (strings, ...values) =>
    new Markup(strings.reduce((source, string, index) => source + serializeValue(values[index - 1]) + string));
