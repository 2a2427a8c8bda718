import { BENCHMARKS } from '../../content/benchmarks';
import { CATALOGUE } from '../../content/catalogue';
import { SCREENING_ADVICE, WARNING_SIGNS } from '../../content/warningSigns';

const texts = [
    ...CATALOGUE.exercises.flatMap(({ name, aliases, steps, breathing, mistake }) => [
        name,
        ...aliases,
        ...steps,
        breathing,
        mistake,
    ]),
    ...CATALOGUE.foundations.map(({ title }) => title),
    ...CATALOGUE.foundations
        .flatMap(({ lessons }) => lessons)
        .flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
    ...Object.values(BENCHMARKS).flatMap(({ summary, steps, caution }) => [summary, ...steps, caution]),
    ...[...WARNING_SIGNS, ...SCREENING_ADVICE].flatMap(({ action, signs, note }) => [action, ...signs, note]),
];

test.each([
    ['medical assurance', /\b(cleared|safe|treats|cures?|prevents?|reverses|clinically proven)\b/i],
    ['guilt wording', /\b(streaks?|missed|fail(s|ed|ure)?|behind)\b/i],
    ['US spelling', /\b(colors?|colored|programs?|center|liters?|toward)\b/i],
    ['straight quotation mark', /['"]/],
])('user-facing text has no %s', (_, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
