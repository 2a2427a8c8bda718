// Normalized, January first.
const MONTH_NAMES_BY_LANGUAGE = {
    en: 'january february march april may june july august september october november december',
    da: 'januar februar marts april maj juni juli august september oktober november december',
    de: 'januar februar marz april mai juni juli august september oktober november dezember',
    es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    fr: 'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
    it: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
    nb: 'januar februar mars april mai juni juli august september oktober november desember',
    nl: 'januari februari maart april mei juni juli augustus september oktober november december',
    pt: 'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
    ru: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
    sv: 'januari februari mars april maj juni juli augusti september oktober november december',
    tr: 'ocak subat mart nisan mayıs haziran temmuz agustos eylul ekim kasım aralık',
};

// The Dutch and German abbreviations of March are the only ones that are not a prefix of the name.
const MARCH_CONTRACTIONS = ['mrt', 'mrz'];
const MIN_ABBREVIATION_LENGTH = 3;

const MONTHS = [
    ...Object.values(MONTH_NAMES_BY_LANGUAGE).flatMap((names) =>
        names.split(' ').map((name, index) => ({ name, month: index + 1 })),
    ),
    ...MARCH_CONTRACTIONS.map((name) => ({ name, month: 3 })),
];

/** The one month, from 1, that the normalized `word` names or abbreviates, or null. */
export const findMonth = (word) => {
    if (word.length < MIN_ABBREVIATION_LENGTH) return null;
    const months = MONTHS.filter(({ name }) => name.startsWith(word)).map(({ month }) => month);
    return new Set(months).size === 1 ? months[0] : null;
};
