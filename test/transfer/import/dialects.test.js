import { STRONG_HEADER, buildStrongFile, listParsedSets, parseText } from '../support/imports';

const HEVY_HEADER =
    '"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_kg","reps","distance_km","duration_seconds","rpe"';
const UNIT_COLUMN_HEADER =
    'Date,Workout Name,Exercise Name,Set Order,Weight,Weight Unit,Reps,RPE,Distance,Distance Unit,Seconds,Notes,Workout Notes,Workout Duration';
const STRONG_ROW = '2026-06-02 07:30:00,"Legs",1h 5m,"Goblet Squat",1,7.5,10.0,0,0.0,"","",';

const buildUnitColumnRow = (units) => `2026-06-02 07:30:00,Legs,Goblet Squat,1,7.5,${units},10,,,,0,,,1h 5m`;

const buildHevyRow = (setType = 'normal') =>
    `"Legs","2 Jun 2026, 07:30","2 Jun 2026, 08:35","","Goblet Squat",,"",0,"${setType}",7.5,10,,0,`;

const DIALECTS = [
    { label: 'Strong with notes', lines: [STRONG_HEADER, STRONG_ROW] },
    {
        label: 'Strong without notes',
        lines: [STRONG_HEADER.replace('Notes,Workout Notes,', ''), STRONG_ROW.replace('"","",', '')],
    },
    {
        label: 'Strong without duration or RPE',
        lines: [
            'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes',
            '2026-06-02 07:30:00,Legs,Goblet Squat,1,7.5,10,0,0,,',
        ],
    },
    {
        label: 'Strong for Android',
        units: 'kg',
        lines: [
            '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
            '"1";"2026-06-02 07:30:00";"Legs";"3900";"Goblet Squat";"1";"7.5";"10";"";"";"";"";""',
        ],
    },
    { label: 'Strong with a unit column', units: 'lb', lines: [UNIT_COLUMN_HEADER, buildUnitColumnRow('lbs')] },
    {
        label: 'Strong with a unit column and semicolons',
        units: 'kg',
        lines: [UNIT_COLUMN_HEADER, buildUnitColumnRow('kg')].map((line) => line.replaceAll(',', ';')),
    },
    {
        label: 'Strong of 2016',
        units: 'kg',
        lines: [
            'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
            '2026-06-02 07:30:00,Legs,Goblet Squat,0,7.5,10,0,0,',
        ],
    },
    {
        label: 'Strong in French',
        lines: [
            "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
            STRONG_ROW,
        ],
    },
    {
        label: 'Strong in German',
        lines: [
            'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
            STRONG_ROW,
        ],
    },
    {
        label: 'Strong in an unlisted language',
        lines: ['Fecha,Rutina,Duración,Ejercicio,Serie,Peso,Reps,Distancia,Segundos,Notas,Otras notas,RPE', STRONG_ROW],
    },
    { label: 'Hevy in kg', format: 'hevy', units: 'kg', lines: [HEVY_HEADER, buildHevyRow()] },
    {
        label: 'Hevy in lb',
        format: 'hevy',
        units: 'lb',
        lines: [HEVY_HEADER.replace('_kg', '_lbs').replace('_km', '_miles'), buildHevyRow()],
    },
];

const getDurationSeconds = ({ startedAt, endedAt }) => (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;

test.each(DIALECTS)('reads $label', ({ lines, format = 'strong', units = null }) => {
    const sets = [{ line: 2, weight: 7.5, units, reps: 10, seconds: 0, isWarmUp: false }];
    const workout = {
        importKey: '2026-06-02T07:30 legs',
        title: 'Legs',
        date: '2026-06-02',
        startedAt: new Date(2026, 5, 2, 7, 30).toISOString(),
        exercises: [{ name: 'Goblet Squat', sets }],
    };
    expect(parseText(lines.join('\n'))).toMatchObject({
        format,
        needsUnits: units === null,
        workouts: [workout],
        skipped: [],
    });
});

test('reads a different unit on each row', () => {
    const text = [UNIT_COLUMN_HEADER, ...['kg', 'LBS', ''].map(buildUnitColumnRow)].join('\n');
    expect(listParsedSets(parseText(text)).map(({ units }) => units)).toEqual(['kg', 'lb', null]);
});

test('skips a row with an unknown unit', () => {
    const text = [UNIT_COLUMN_HEADER, ...['kg', 'stone'].map(buildUnitColumnRow)].join('\n');
    expect(parseText(text).skipped).toEqual([{ line: 3, reason: 'unit "stone" is not kg or lb' }]);
});

test.each([
    ['Strong', buildStrongFile(...['W', '1', 'D', 'F'].map((setOrder) => ({ setOrder })))],
    ['Hevy', [HEVY_HEADER, ...['warmup', 'normal', 'dropset', 'failure'].map(buildHevyRow)].join('\n')],
])('keeps every set type of %s and marks the warm-up', (_app, text) => {
    expect(listParsedSets(parseText(text)).map(({ isWarmUp }) => isWarmUp)).toEqual([true, false, false, false]);
});

test.each(['Rest Timer', 'Ruhezeit', 'Note'])('ignores a "%s" row', (setOrder) => {
    const text = buildStrongFile({}, { setOrder, weight: '', reps: 0, seconds: 120 });
    expect(parseText(text)).toEqual(parseText(buildStrongFile({})));
});

test.each([
    ['2h 18m', 8280],
    ['38min', 2280],
    ['45s', 45],
    ['1:05:00', 3900],
    ['4543', 4543],
])('reads the duration %s', (duration, expected) => {
    expect(getDurationSeconds(parseText(buildStrongFile({ duration })).workouts[0])).toBe(expected);
});

test('leaves endedAt null without a duration', () => {
    expect(parseText(buildStrongFile({ duration: '' })).workouts[0].endedAt).toBeNull();
});

test("reads Hevy's end time", () => {
    expect(getDurationSeconds(parseText(`${HEVY_HEADER}\n${buildHevyRow()}`).workouts[0])).toBe(3900);
});

test('groups rows by start time and title, oldest first', () => {
    const text = buildStrongFile({ date: '2026-06-02 18:00:00' }, {}, { title: 'Arms' }, {});
    expect(parseText(text).workouts.map(({ importKey }) => importKey)).toEqual([
        '2026-06-02T07:30 arms',
        '2026-06-02T07:30 legs',
        '2026-06-02T18:00 legs',
    ]);
});

test('groups the interleaved sets of a superset by exercise', () => {
    const { exercises } = parseText(buildStrongFile({}, { name: 'Curl' }, {}, { name: 'Curl' })).workouts[0];
    expect(exercises.map(({ sets }) => sets.map(({ line }) => line).join())).toEqual(['2,4', '3,5']);
});
