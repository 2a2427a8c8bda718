const MAX_QUOTED_LENGTH = 40;

/** Quotes text from a file for a one-line message: truncated, with control characters escaped. */
export const quoteText = (text) =>
    JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
