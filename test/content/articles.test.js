import { ARTICLE_TOPICS } from '../../constants/domain';
import { ARTICLES, TOPIC_LABELS } from '../../content/articles';
import { buildArticle } from '../../content/articles/buildArticle';

// Each rule has a pattern that article text must not match, and examples that the pattern must match.
const MARKUP_RULES = [
    {
        name: 'HTML',
        pattern: /[<>]|&#?\w+;/,
        examples: ['<b>Bone</b>', 'one<br/>two', 'salt &amp; pepper', 'don&#39;t'],
    },
    {
        name: 'inline Markdown',
        pattern: /[*_`~|[\]]/,
        examples: ['**Bone**', '_Bone_', '`Bone`', '~~Bone~~', '[NHS](page)', '| Egg | 6 g |'],
    },
    {
        name: 'block Markdown',
        pattern: /^ *(#|[-+•] |\d+[.)] |---|===)/m,
        examples: ['# Bone', 'Foods:\n- eggs', 'Foods:\n• eggs', 'Steps:\n1. Stand', 'Bone\n---'],
    },
    {
        name: 'URL',
        pattern: /https?:|www\./,
        examples: ['See https://example.org', 'See www.example.org'],
    },
];

const HRT_RULES = [
    {
        name: 'dose in units',
        pattern: /\d\s*(mg|mcg|[µμu]g|g|ml|iu)\b|\b(micro|milli)grams?\b/i,
        examples: ['1 mg', '0.5mg', 'a 50 mcg patch', '25 µg', '1.5 g of gel', 'fifty micrograms'],
    },
    {
        name: 'dose as a count',
        pattern: /\b(\d+|one|two|three|four|half a) (pump|spray|sachet|patch|tablet|capsule|pessar)/i,
        examples: ['2 pumps of gel', 'One tablet', 'half a patch', 'three sprays'],
    },
    {
        name: 'relative dose',
        pattern: /\b(low|lowest|high|higher|standard|starting|your)[ -]dos(e|age)\b/i,
        examples: ['low-dose oestrogen', 'the lowest dose', 'double your dose'],
    },
    {
        name: 'schedule',
        pattern: /\b((once|twice|times|days) a (day|week|month)|daily|nightly|weekly|at bedtime|every (day|night))\b/i,
        examples: ['Change it twice a week', 'Apply daily', 'for 12 days a month', 'Take it at bedtime'],
    },
    {
        name: 'instruction to start or stop',
        pattern: /\byou (should|must|need to) (start|stop|take|switch|come off)\b/i,
        examples: ['You should start HRT', 'you need to come off it at 60'],
    },
    {
        name: 'safety verdict',
        pattern: /\b(safe|unsafe|dangerous)\b/i,
        examples: ['Patches are safe', 'HRT is dangerous'],
    },
];

const CLAIM_RULES = [
    {
        name: 'claim of medical review',
        pattern: /\b(clinically|medically|doctor|expert)[ -](proven|reviewed|approved)|\b(reviewed|approved) by\b/i,
        examples: ['Clinically proven', 'medically reviewed', 'doctor-approved', 'Reviewed by a GP'],
    },
    {
        name: 'promise of bone gain',
        pattern: /\b(build|rebuild|increase|improve|raise|boost|restore)s? (your |new |stronger )?bones?\b/i,
        examples: ['Heel drops build bone', 'Lifting increases your bone density', 'Build stronger bones'],
    },
    {
        name: 'promise to prevent or cure a condition',
        pattern: /\b(prevent|reverse|cure|treat)s? (your )?(osteoporosis|fractures|insomnia|dementia|heart disease)/i,
        examples: ['Oakrise prevents fractures', 'It can reverse osteoporosis', 'Lifting cures insomnia'],
    },
    {
        name: 'claim that exercise treats hot flashes',
        pattern: /\b(exercise|training|lifting) (\w+ )?(reduce|relieve|ease|treat|stop|cure)s? (your )?(hot )?flashes/i,
        examples: ['Training reduces your hot flashes', 'Exercise can ease hot flashes'],
    },
    {
        name: 'fitness marketing claim',
        pattern: /\b(balance|melt|burn|reset|boost)s? (your )?(hormones|(belly )?fat|metabolism)\b/i,
        examples: ['It balances hormones', 'Melt belly fat', 'It resets your metabolism'],
    },
    {
        name: 'HRT brand',
        pattern: /\b(evorel|estradot|oestrogel|sandrena|lenzetto|utrogestan|mirena|vagifem|premarin|femoston)\b/i,
        examples: ['Ask for Evorel', 'Oestrogel with Utrogestan'],
    },
    {
        name: 'named medicine or supplement',
        pattern: /\b(fezolinetant|gabapentin|venlafaxine|paroxetine|melatonin|magnesium|cohosh|creatine|collagen)\b/i,
        examples: ['Try black cohosh', 'Melatonin may help', 'Ask for gabapentin'],
    },
    {
        name: 'guilt wording',
        pattern: /\b(streaks?|missed|failed|behind)\b/i,
        examples: ['Keep your streak', 'a missed session', 'You failed', 'You are behind'],
    },
];

const HRT_ARTICLES = ARTICLES.filter((article) => article.topic === 'hrt');

const countWords = (text) => text.match(/\S+/g).length;

const getReadingText = (article) =>
    [article.body, ...article.seeClinicianIf, article.tryThis, ...article.questions].join('\n');

// Excludes `sources`: their titles are the publishers' wording.
const getAuthoredText = (article) => [article.title, article.summary, getReadingText(article)].join('\n');

describe('ARTICLES', () => {
    test.each(ARTICLE_TOPICS)('has at least three articles on %s', (topic) => {
        const topicArticles = ARTICLES.filter((article) => article.topic === topic);
        expect(topicArticles.length).toBeGreaterThanOrEqual(3);
    });

    test('uses the topics of ARTICLE_TOPICS, in that order', () => {
        const topics = new Set(ARTICLES.map((article) => article.topic));
        expect([...topics]).toEqual(ARTICLE_TOPICS);
    });

    test.each(['id', 'title'])('has no duplicate %s', (field) => {
        const values = ARTICLES.map((article) => article[field]);
        expect(values).toEqual([...new Set(values)]);
    });
});

describe('TOPIC_LABELS', () => {
    test('has a key for each topic', () => {
        expect(Object.keys(TOPIC_LABELS)).toEqual(ARTICLE_TOPICS);
    });
});

describe.each(ARTICLES)('article $id', (article) => {
    test('has a body of at least 250 words', () => {
        expect(countWords(article.body)).toBeGreaterThanOrEqual(250);
    });

    test('has at most 500 words, including its closing sections', () => {
        expect(countWords(getReadingText(article))).toBeLessThanOrEqual(500);
    });

    test('has the reading time of its text at 200 words a minute', () => {
        expect(article.minutes).toBe(Math.ceil(countWords(getReadingText(article)) / 200));
    });

    test('has a one-sentence summary', () => {
        expect(article.summary).toMatch(/^[A-Z][^.?!]+\.$/);
    });

    test('has something to try', () => {
        expect(article.tryThis).toMatch(/^[A-Z].+\.$/);
    });

    test('names the signs that need a clinician', () => {
        expect(article.seeClinicianIf.length).toBeGreaterThanOrEqual(1);
        article.seeClinicianIf.forEach((sign) => expect(sign).toMatch(/^[A-Z].+\.$/));
    });

    test('lists emergencies before other signs', () => {
        const emergencies = article.seeClinicianIf.filter((sign) => sign.includes('emergency services'));
        expect(article.seeClinicianIf.slice(0, emergencies.length)).toEqual(emergencies);
    });

    test('has two to four questions for a clinician', () => {
        expect([2, 3, 4]).toContain(article.questions.length);
        article.questions.forEach((question) => expect(question).toMatch(/^[A-Z].+\?$/));
    });

    test('cites sources with a title, a publisher and an https URL', () => {
        expect(article.sources.length).toBeGreaterThanOrEqual(1);
        article.sources.forEach((source) =>
            expect(source).toEqual({
                title: expect.stringMatching(/\S/),
                publisher: expect.stringMatching(/\S/),
                url: expect.stringMatching(/^https:\/\/[a-z0-9.-]+\.[a-z]+\/\S+$/),
            }),
        );
    });

    test('has no duplicate source URL', () => {
        const urls = article.sources.map((source) => source.url);
        expect(urls).toEqual([...new Set(urls)]);
    });
});

describe.each([
    { group: 'markup', rules: MARKUP_RULES, articles: ARTICLES },
    { group: 'claim', rules: CLAIM_RULES, articles: ARTICLES },
    { group: 'HRT', rules: HRT_RULES, articles: HRT_ARTICLES },
])('$group rules', ({ rules, articles }) => {
    describe.each(rules)('$name', ({ pattern, examples }) => {
        test.each(examples)('is detected in %j', (example) => {
            expect(example).toMatch(pattern);
        });

        test('is absent from the articles', () => {
            articles.forEach((article) => expect(getAuthoredText(article)).not.toMatch(pattern));
        });
    });
});

describe('protein articles', () => {
    test.each(ARTICLES.filter((article) => article.topic === 'protein'))(
        '$id has the kidney and diabetes caution',
        (article) => {
            expect(getReadingText(article)).toContain('kidney trouble or diabetes');
        },
    );
});

describe('buildArticle', () => {
    const createText = (wordCount) => Array(wordCount).fill('word').join(' ');

    // The three closing sections have 30 words in total.
    const createDefinition = (paragraphs) => ({
        paragraphs,
        seeClinicianIf: [createText(10)],
        tryThis: createText(10),
        questions: [createText(5), createText(5)],
    });

    test('joins paragraphs with a blank line', () => {
        expect(buildArticle(createDefinition(['First.', 'Second.'])).body).toBe('First.\n\nSecond.');
    });

    test.each([
        { bodyWordCount: 170, expectedMinutes: 1 },
        { bodyWordCount: 171, expectedMinutes: 2 },
        { bodyWordCount: 371, expectedMinutes: 3 },
    ])(
        'sets minutes to $expectedMinutes for $bodyWordCount body words and 30 closing words',
        ({ bodyWordCount, expectedMinutes }) => {
            expect(buildArticle(createDefinition([createText(bodyWordCount)])).minutes).toBe(expectedMinutes);
        },
    );
});
