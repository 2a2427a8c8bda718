import { SCREENING_ADVICE, WARNING_SIGNS } from '../../content/warningSigns';

const findAdviceId = (adviceList, text) =>
    adviceList.find(({ signs }) => signs.some((sign) => sign.includes(text)))?.id;

test('warning signs are ordered by urgency', () => {
    expect(WARNING_SIGNS.map(({ id }) => id)).toEqual(['emergency', 'same-day-care', 'stop-exercise']);
});

test.each([
    ['chest', 'emergency'],
    ['jaw', 'emergency'],
    ['slurred speech', 'emergency'],
    ['bladder or bowel control', 'emergency'],
    ['swollen calf', 'same-day-care'],
    ['severe back pain', 'same-day-care'],
    ['Pelvic heaviness', 'stop-exercise'],
])('the warning sign "%s" is listed under %s', (text, expectedId) => {
    expect(findAdviceId(WARNING_SIGNS, text)).toBe(expectedId);
});

test('no warning sign is attributed to a hot flash', () => {
    expect(JSON.stringify(WARNING_SIGNS)).not.toMatch(/hot fl[au]sh/i);
});

test.each([
    ['Chest discomfort', 'symptoms'],
    ['Diabetes', 'conditions'],
    ['Osteoporosis', 'bone-health'],
])('the screening item "%s" is listed under %s', (text, expectedId) => {
    expect(findAdviceId(SCREENING_ADVICE, text)).toBe(expectedId);
});

test.each([...WARNING_SIGNS, ...SCREENING_ADVICE])('$id has an action, signs and a note', (advice) => {
    expect(advice).toEqual({
        id: expect.any(String),
        action: expect.any(String),
        signs: expect.arrayContaining([expect.any(String)]),
        note: expect.any(String),
    });
});
