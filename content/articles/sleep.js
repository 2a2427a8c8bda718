import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const SLEEP_ARTICLES = [
    {
        id: 'waking-at-night',
        topic: 'sleep',
        title: 'Why do I keep waking in the night?',
        summary: 'Night sweats are one cause among several, and each has its own kind of help.',
        paragraphs: [
            'If you are awake at three in the morning, you have plenty of company. In a national survey of American women aged 40 to 59, more than half of those in perimenopause slept less than seven hours a night, compared with about a third of those who hadn’t reached it. After menopause, more than one in three had trouble staying asleep on most nights.',
            'Hot flashes and night sweats are the most obvious cause. Many of them coincide with waking, and by the time you have thrown off the duvet and gone cold again, you can be thoroughly alert. Changing hormones also seem to affect sleep directly, so you can have broken nights without ever feeling hot.',
            'Mood plays a part as well. Anxiety and depression disturb sleep, and poor sleep makes both harder to bear. Then there is everything else that these years can bring: a bladder that wakes you, a sore hip, teenagers coming in late, parents who need you. Alcohol may help you drop off, but it tends to break up the second half of the night.',
            'One cause is easily overlooked in women. In sleep apnoea, your breathing pauses again and again through the night, often without your knowing. A study of 589 women found it markedly more common after menopause, even allowing for age and body size. The clues are snoring, sleepiness in the day and sleep that never refreshes you. It can be tested for and treated. Restless legs, an urge to move them as you settle down, is worth mentioning too.',
            'Working out what wakes you is useful, because the help is different for each cause. Night sweats can be treated, with or without hormones. For lying awake with a busy mind, there is a short talking therapy designed for insomnia.',
        ],
        seeClinicianIf: [
            'You have thoughts of harming yourself. Get urgent help now.',
            'You snore loudly, wake gasping or have been told that your breathing stops.',
            'You nod off in the day without meaning to. Don’t drive when sleepy.',
            'Poor sleep, worry or low mood has gone on for weeks.',
        ],
        tryThis:
            'For two weeks, add a word or two to your check-in note about what woke you, such as heat, bladder, worry or pain.',
        questions: [
            'Could something besides menopause be waking me?',
            'Should I be tested for sleep apnoea?',
            'Would treating my night sweats help my sleep?',
        ],
        sources: [
            {
                title: 'Sleep duration and quality among women aged 40–59, by menopausal status',
                publisher: 'US Centers for Disease Control and Prevention',
                url: 'https://cdc.gov/nchs/products/databriefs/db286.htm',
            },
            {
                title: 'Sleep problems during the menopausal transition: prevalence, impact, and management challenges',
                publisher: 'Nature and Science of Sleep, via Monash University',
                url: 'https://research.monash.edu/en/publications/sleep-problems-during-the-menopausal-transition-prevalence-impact',
            },
            SHARED_SOURCES.sleepAcrossMenopause,
            {
                title: 'Menopausal status and sleep-disordered breathing in the Wisconsin Sleep Cohort Study',
                publisher: 'American Journal of Respiratory and Critical Care Medicine',
                url: 'https://www.atsjournals.org/doi/full/10.1164/rccm.200209-1055OC',
            },
        ],
    },
    {
        id: 'help-for-insomnia',
        topic: 'sleep',
        title: 'What helps when sleep tips don’t?',
        summary: 'A short course of therapy called CBT-I has good evidence for insomnia around menopause.',
        paragraphs: [
            'You probably know the usual advice: keep regular hours, make the bedroom dark and quiet, and go easy on late caffeine, alcohol and big meals. It is sensible, and for a short run of bad nights it may be enough. After months of them, insomnia can keep itself going. You go to bed early to catch up, lie there watching the clock, and gradually come to expect to be awake in bed.',
            'Cognitive behavioural therapy for insomnia, or CBT-I, is designed to undo that pattern. It is a short, practical course. You keep a sleep diary, and a therapist uses it to adjust when you go to bed and get up. You learn what to do when you can’t sleep, and how to answer the thoughts that arrive in the small hours about how dreadful tomorrow will be.',
            'It has been tested in women with hot flashes. In one trial, the whole course was six telephone calls over eight weeks. Researchers later compared that trial with three others, covering 546 women and seven approaches, including aerobic exercise, yoga and several medicines. CBT-I improved insomnia the most, by more than twice as much as exercise did. Its benefits also tend to last after the course ends.',
            'Being offered a talking therapy can feel as though nobody believes in your night sweats. They are real, and you can ask about treating them at the same time. Hormone therapy often improves sleep when sweats are what is disturbing it.',
            'One part of CBT-I involves spending less time in bed for a while, which can make you sleepier at first. Leave that part to a proper course, as it doesn’t suit every health condition or job. Courses are run in person, by telephone and online, and your clinician will know what is available near you.',
        ],
        seeClinicianIf: [
            'Poor sleep has lasted for weeks and is affecting your days.',
            'You feel low or anxious most of the time.',
            'You are relying on alcohol or tablets to get to sleep.',
            'You snore heavily or fall asleep in the day without meaning to.',
        ],
        tryThis: 'Choose a time to get up that you can live with, and keep to it for two weeks, including weekends.',
        questions: [
            'Can you refer me for CBT-I, or recommend an online course?',
            'Is there anything in my health or work that the course should allow for?',
            'Could any of my medicines be keeping me awake?',
        ],
        sources: [
            {
                title: 'Telephone delivered cognitive-behavior therapy for insomnia in midlife women with vasomotor symptoms',
                publisher: 'JAMA Internal Medicine',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4935624',
            },
            {
                title: 'Effects of pharmacologic and nonpharmacologic interventions on insomnia symptoms and self-reported sleep quality in women with hot flashes',
                publisher: 'Sleep',
                url: 'https://pubmed.ncbi.nlm.nih.gov/29165623/',
            },
            SHARED_SOURCES.sleepAcrossMenopause,
        ],
    },
    {
        id: 'training-after-a-bad-night',
        topic: 'sleep',
        title: 'Should I train after a bad night?',
        summary: 'A lighter session is usually fine when you are tired, and some days call for rest.',
        paragraphs: [
            'Usually you can, as long as you expect a little less of yourself. A review of 69 studies found that physical performance fell by about 8 per cent on average after six hours of sleep or less. Most of the volunteers were men and the results varied widely, so take that as a rough guide. If your usual weight feels heavier today, tiredness is the likely reason.',
            'This is what Low on the Energy Dial is for. It gives you fewer sets, lighter weights and a shorter session, and it counts towards your week like any other. Take your time between sets, and stay within reach of a support for anything that tests your balance.',
            'Some days call for rest. If you feel dizzy, clumsy or unwell, or too sleepy to drive, leave the weights where they are. A walk in daylight is a good alternative if you feel up to it. Your target covers the whole week, so the session can move to another day.',
            'If the evening is your only free time, you can use it. Across 23 studies in healthy adults, evening exercise didn’t generally harm sleep. The possible exception was vigorous exercise that ended within an hour of bedtime. If you get night sweats, you may be more comfortable leaving longer to cool down.',
            'Training may help your sleep a little over time. In a trial of 248 women with hot flashes, those who did twelve weeks of aerobic exercise reported slightly better sleep than the others, though the difference was small enough to be chance. Your own chart may show better nights in the weeks when you train, but it can’t tell you which led to which. If you need Low nearly every time because of your sleep, the sleep deserves attention of its own.',
        ],
        seeClinicianIf: [
            'You faint, or have chest pain or unusual breathlessness. Call emergency services.',
            'You have felt exhausted for weeks, even after a decent night.',
            'Tiredness comes with heavy periods, palpitations or a change in weight that you can’t explain.',
        ],
        tryThis:
            'After your next poor night, choose Low and do just the warm-up. Then decide whether to carry on or leave it for another day.',
        questions: [
            'Could my tiredness have another cause, such as low iron or a thyroid problem?',
            'What help is there for my sleep?',
        ],
        sources: [
            {
                title: 'Effects of acute sleep loss on physical performance: a systematic and meta-analytical review',
                publisher: 'Sports Medicine',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9584849',
            },
            {
                title: 'Effects of evening exercise on sleep in healthy participants: a systematic review and meta-analysis',
                publisher: 'Sports Medicine',
                url: 'https://pubmed.ncbi.nlm.nih.gov/30374942/',
            },
            SHARED_SOURCES.aerobicExerciseTrial,
        ],
    },
];
