/**
 * @typedef {object} SafetyAdvice
 * @property {string} id
 * @property {string} action The heading: what to do if any of `signs` applies.
 * @property {string[]} signs
 * @property {string} note
 */

/** @type {SafetyAdvice[]} Symptoms during or after exercise, most urgent first. */
export const WARNING_SIGNS = [
    {
        id: 'emergency',
        action: 'Stop and call emergency services',
        signs: [
            'Pressure, tightness or pain in your chest',
            'Discomfort in your arm, jaw, neck, back or stomach that does not feel like a working muscle',
            'Breathlessness that is unusual for the effort',
            'A cold sweat, nausea or light-headedness that comes with any of these, or does not pass with rest',
            'Fainting',
            'A drooping face, weakness on one side or slurred speech',
            'A sudden, severe headache',
            'Back pain with numbness around your groin, or with a new loss of bladder or bowel control',
        ],
        note: 'A heart attack does not always bring chest pain, and women have the other signs somewhat more often than men. Call even if you are unsure, and do not drive yourself.',
    },
    {
        id: 'same-day-care',
        action: 'Stop and get medical care today',
        signs: [
            'Sudden, severe back pain',
            'Being unable to put weight on a leg',
            'A pop in a joint or muscle, with swelling',
            'One hot, swollen calf',
            'A racing or uneven heartbeat that does not settle with rest',
            'Cola-coloured urine with severe muscle pain',
        ],
        note: 'These can also appear in the hours or days after a session. If you have chest pain, breathlessness or faintness as well, call emergency services.',
    },
    {
        id: 'stop-exercise',
        action: 'Stop that exercise, then rest or swap',
        signs: [
            'Joint pain that is sharp or getting worse',
            'Tingling or numbness',
            'Pelvic heaviness, a vaginal bulge or bladder leaks',
            'A brief head rush when you stand up',
        ],
        note: 'See a clinician if it comes back or does not settle. Pelvic symptoms are common, and a pelvic health physiotherapist can help. Tired muscles, and mild discomfort that settles by the next day, are a normal part of training.',
    },
];

/** @type {SafetyAdvice[]} Reasons to consult a clinician before the first session, most urgent first. */
export const SCREENING_ADVICE = [
    {
        id: 'symptoms',
        action: 'See a clinician before you start',
        signs: [
            'Chest discomfort, at rest or when you are active',
            'Fainting or dizzy spells',
            'Breathlessness at rest or with light effort',
            'A pounding or uneven heartbeat that has not been explained',
            'Swollen ankles',
            'Calf pain when you walk',
            'You have been told to exercise only under supervision',
        ],
        note: 'Wait to train until you have talked it over. If you have chest pain or are struggling to breathe now, call emergency services.',
    },
    {
        id: 'conditions',
        action: 'Ask a clinician what suits you first',
        signs: [
            'Heart or blood vessel disease, or a past stroke',
            'Diabetes or kidney disease',
            'High blood pressure that is not under control',
            'Recent surgery or a recent broken bone',
            'Cancer treatment',
            'A hernia',
            'Glaucoma or a condition of the retina',
            'You are, or could be, pregnant',
        ],
        note: 'Many women with these lift weights. Your clinician can tell you what to change or leave out.',
    },
    {
        id: 'bone-health',
        action: 'Ask a clinician or physio about lifting and impact',
        signs: [
            'Osteoporosis, or a fracture in your spine',
            'A bone broken in a fall from standing height',
            'Losing 4 cm (about 1½ in) or more in height',
            'Taking steroids long term, or an aromatase inhibitor',
            'A fall in the past year',
        ],
        note: 'Until you have asked, keep impact to heel drops only. After a spinal fracture, several broken bones or a fall, turn impact off and balance work takes its place. You can change this in Settings.',
    },
];
