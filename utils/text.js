/** Rounds to at most `decimalCount` decimals and groups thousands: 4280 gives "4,280". */
export const formatNumber = (value, decimalCount = 0) => {
    const [integerPart, fractionPart] = String(Number(value.toFixed(decimalCount))).split('.');
    const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
    return fractionPart ? `${grouped}.${fractionPart}` : grouped;
};

/** "1 session", "3 sessions" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`;

/** "knee, wrist and shoulder" */
export const formatList = (items) =>
    items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : (items[0] ?? '');

export const padTwoDigits = (value) => String(value).padStart(2, '0');

/** "1:08", or "1:02:08" from one hour. */
export const formatDuration = (totalSeconds) => {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padTwoDigits(totalSeconds % 60);
    return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

export const countCodePoints = (text) => Array.from(text).length;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);
