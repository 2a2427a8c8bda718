import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const HOT_FLASH_ARTICLES = [
    {
        id: 'how-long-hot-flashes-last',
        topic: 'hotFlashes',
        title: 'Why do I get hot flashes, and how long will they last?',
        summary: 'Your temperature control has become more sensitive, and it often stays that way for years.',
        paragraphs: [
            'Your brain keeps your temperature within a comfortable band. Above it you sweat, and below it you shiver. Around menopause, partly because oestrogen is falling, that band seems to become much narrower. A tiny rise in body heat that you would once have ignored now sets off the full cooling response.',
            'That is a hot flash, also called a hot flush. Blood rushes to your skin, heat spreads through your face, neck and chest, and you may sweat and then feel chilled. It usually passes in one to five minutes. The same thing during sleep is a night sweat.',
            'They often go on for longer than women are led to expect. An American study followed 1,449 women who had frequent flashes. The typical span was a little over seven years: half of the women were through it sooner, and half took longer. Flashes typically carried on for four and a half years after the last period.',
            'When they began made a difference. Women whose flashes started before or early in perimenopause typically had them for more than eleven years. For those whose flashes began after their periods had ended, it was nearer three and a half. African American women had them for longest of any group studied, at about ten years. None of these figures can predict your own experience, but they are worth knowing if you have been planning to wait it out.',
            'Some women find that a warm room, alcohol, coffee or spicy food can set one off. Many flashes have no trigger that you could have avoided. Layers, a fan and a cold drink may make them easier to sit through, though there is little evidence that these make them less frequent. There are effective treatments, with and without hormones, and being bothered is reason enough to ask.',
        ],
        seeClinicianIf: [
            'Sweating comes with chest pressure, breathlessness, or arm or jaw pain. Call emergency services.',
            'You also have a fever, a lasting cough, unexplained weight loss or a heart that keeps racing.',
            'Flashes are disturbing your sleep, work or mood.',
        ],
        tryThis:
            'Count your flashes in the check-in for two weeks, including those at night. A rough number gives a clinician something to work with.',
        questions: ['Could my thyroid or one of my medicines be contributing?', 'Which treatments would suit me?'],
        sources: [
            {
                title: 'Duration of menopausal vasomotor symptoms over the menopause transition',
                publisher: 'JAMA Internal Medicine',
                url: 'https://pubmed.ncbi.nlm.nih.gov/25686030/',
            },
            SHARED_SOURCES.hotFlashMechanisms,
            SHARED_SOURCES.nonhormoneTherapyStatement,
        ],
    },
    {
        id: 'exercise-and-hot-flashes',
        topic: 'hotFlashes',
        title: 'Will exercise make my hot flashes better or worse?',
        summary: 'Exercise isn’t a proven treatment, but there are ways to stay comfortable while you train.',
        paragraphs: [
            'Over the months, probably neither. The Menopause Society reviewed the research in 2023 and found the evidence too weak to recommend exercise or yoga as a treatment for hot flashes.',
            'One trial shows why. It divided 248 women between twelve weeks of aerobic exercise and their usual routine. By the end, the exercisers were having about two and a half fewer flashes a day. So were the women who had changed nothing. Flashes rise and fall by themselves, which is worth remembering when you look at your own chart.',
            'You may have read about a Swedish study in which women who lifted weights for fifteen weeks reported fewer flashes than women who didn’t. It involved only about sixty women, they knew which group they were in, and the difference had gone two years after the programme ended. It would take larger trials to know whether the effect is real. If you train regularly and your flashes carry on, you have done nothing wrong.',
            'In the moment, a session can bring one on, because a small rise in body heat is enough to start a flash. Train in the coolest room you have, wear layers that come off easily, and keep cold water and a towel nearby. If one arrives in the middle of a set, put the weight down and let it pass. Dry your hands before you pick the weight up again. A few extra minutes of rest won’t spoil the session.',
            'Get to know what your usual flash feels like, and take anything different seriously. A cold sweat with nausea, light-headedness, breathlessness or discomfort in your chest can be a heart attack, and these often begin mildly. Don’t wait to see whether it turns out to be a flash.',
        ],
        seeClinicianIf: [
            'You faint, or have chest pressure, unusual breathlessness, or arm, jaw or back pain unlike working muscle. Call emergency services.',
            'A cold sweat, nausea or light-headedness doesn’t pass with rest. Call emergency services.',
            'Your heart keeps racing or beating unevenly after you stop. Get medical care today.',
            'Flashes are putting you off being active.',
        ],
        tryThis: 'Before your next warm-up, open a window or switch on a fan, so that the room is cool when you start.',
        questions: [
            'Are the palpitations or dizziness I get with flashes worth checking?',
            'What treatment could make being active more comfortable?',
        ],
        sources: [
            SHARED_SOURCES.nonhormoneTherapyStatement,
            SHARED_SOURCES.aerobicExerciseTrial,
            {
                title: 'A 2-year follow-up to a randomized controlled trial on resistance training in postmenopausal women',
                publisher: 'BMC Women’s Health',
                url: 'https://bmcwomenshealth.biomedcentral.com/articles/10.1186/s12905-024-03351-1',
            },
            SHARED_SOURCES.hotFlashMechanisms,
            SHARED_SOURCES.heartAttackSigns,
        ],
    },
    {
        id: 'hot-flashes-without-hormones',
        topic: 'hotFlashes',
        title: 'What helps hot flashes if HRT isn’t for me?',
        summary: 'Two therapies and several prescription medicines have better evidence than supplements do.',
        paragraphs: [
            'HRT is the most effective treatment, but some women can’t use it and others would rather not. In 2023 the Menopause Society went through the research on the alternatives and found several that it could recommend.',
            'One is cognitive behavioural therapy, or CBT. It teaches practical ways to handle a flash and the stress, embarrassment and broken sleep that can come with it. Its main effect is on how much flashes bother you and get in your way. In a trial of 140 women, both group sessions and a guided self-help version made flashes less of a problem, and the benefit was still there at six months. Clinical hypnosis with a trained practitioner is another option, and has been shown to make flashes less frequent and less severe.',
            'There are also prescription medicines that contain no hormones. Some were first developed for other conditions, including depression, so being offered an antidepressant doesn’t mean that your clinician thinks you are imagining things. A newer kind acts on the brain’s temperature control. Each has possible side effects, some don’t mix with breast cancer treatment, and what is available varies by country.',
            'The review didn’t recommend supplements, herbal remedies or soya products, because the evidence is weak or mixed. Flashes often improve for a while whatever you do, so it is easy to give the credit to something you have just bought. Herbal products can also have side effects and interfere with medicines. Tell a pharmacist about anything you use, especially if you have had breast cancer.',
            'Slow breathing, cooling tricks and avoiding triggers weren’t supported as treatments either. If a bedside fan or lighter bedding makes you more comfortable, keep it. You don’t have to work through these things before you ask for something more effective.',
        ],
        seeClinicianIf: [
            'You notice yellow skin or eyes, or dark urine, while using any medicine or herbal product. Get medical care today.',
            'Sweats come with a fever or unexplained weight loss.',
            'Flashes began with cancer treatment. Your specialist team can help.',
            'Flashes are wearing down your sleep or mood.',
        ],
        tryThis:
            'Photograph the label of every medicine and supplement you use, so that you can show them all at your appointment.',
        questions: [
            'Which options without hormones fit my history and medicines?',
            'Can I get CBT for menopause symptoms?',
            'How soon would we know whether it is working?',
        ],
        sources: [
            SHARED_SOURCES.nonhormoneTherapyStatement,
            {
                title: 'Recommendations updated for nonhormonal management of vasomotor symptoms',
                publisher: 'Medical Xpress',
                url: 'https://medicalxpress.com/news/2023-06-nonhormonal-vasomotor-symptoms.html',
            },
            {
                title: 'Effectiveness of group and self-help cognitive behavior therapy in reducing problematic menopausal hot flushes and night sweats (MENOS 2)',
                publisher: 'Menopause, via Unbound Medicine',
                url: 'https://www.unboundmedicine.com/medline/citation/22336748/full_citation',
            },
        ],
    },
];
