import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const HRT_ARTICLES = [
    {
        id: 'what-hrt-is',
        topic: 'hrt',
        title: 'What is HRT, and what does it help?',
        summary: 'The main kinds of hormone replacement therapy, explained before your appointment.',
        paragraphs: [
            'Hormone replacement therapy, or HRT, tops up the oestrogen that your body makes less of around menopause. It is the most effective treatment for hot flashes and night sweats, and for the vaginal dryness and urinary symptoms that can come with them. It also protects against bone loss and lowers the risk of fractures.',
            'Oestrogen comes as tablets, or as patches, gels and sprays that pass through the skin. On its own it can thicken the lining of the womb and raise the risk of cancer there, so women who have a womb are also prescribed a second hormone, a progestogen, to protect it. The two together are called combined HRT.',
            'Vaginal oestrogen is a separate option. It works where it is applied, easing dryness and soreness, and doesn’t help with hot flashes.',
            'The Menopause Society’s position is that the benefits outweigh the risks for most healthy women with symptoms who are under 60 and within ten years of menopause. Guidance also generally favours HRT after an early menopause. There are risks, including breast cancer and blood clots with some types, and your own history can change the balance.',
            'Side effects such as tender breasts, headaches, nausea and spotting are possible, and they often settle. Finding a type that suits you can take more than one appointment. HRT isn’t contraception, and you can still become pregnant in perimenopause, so raise that too if it applies.',
            'HRT and strength training do different jobs, and neither stands in for the other. You can follow the same programme with or without it. Whether to use it is a decision for you and your clinician, and one you can come back to as things change.',
        ],
        seeClinicianIf: [
            'Symptoms are affecting your sleep, work, mood or sex life.',
            'Your periods stop, or menopause symptoms begin, before you are 45.',
            'You use HRT and have side effects that are severe or don’t settle.',
            'You have any bleeding after a year without periods.',
        ],
        tryThis:
            'Write down the three symptoms that trouble you most and what each one stops you doing. Start your appointment with that list.',
        questions: [
            'Which of my symptoms is HRT likely to help?',
            'Which form would suit my history, and what are the alternatives?',
            'Do I still need contraception?',
            'When would we review it?',
        ],
        sources: [
            SHARED_SOURCES.hormoneTherapyStatement,
            {
                title: 'Types of hormone replacement therapy',
                publisher: 'Health Service Executive, Ireland',
                url: 'https://www2.hse.ie/medicines/hrt/types',
            },
            {
                title: 'Side effects of hormone replacement therapy',
                publisher: 'NHS',
                url: 'https://nhs.uk/conditions/hormone-replacement-therapy-hrt/side-effects',
            },
            {
                title: 'Topical hormone replacement therapy',
                publisher: 'NHS Somerset',
                url: 'https://nhssomerset.nhs.uk/prescribing-and-medicines-management/prescribing-guidelines-by-clinical-area/menopause-and-hormone-replacement-therapy/topical-hormone-replacement-therapy/',
            },
            {
                title: 'Menopause and contraception',
                publisher: 'Highland Sexual Health',
                url: 'https://highlandsexualhealth.co.uk/menopause/contraception',
            },
        ],
    },
    {
        id: 'hrt-risks',
        topic: 'hrt',
        title: 'What are the risks of HRT?',
        summary: 'What is known about breast cancer, clots and stroke, and why your own history matters.',
        paragraphs: [
            'You may remember frightening headlines about HRT, and more recent ones suggesting that everyone should be on it. The risks depend on the type, on how long it is used, and on your age and health, which is why no headline can settle it for you.',
            'Breast cancer is often the first worry. Combined HRT, which contains oestrogen and a progestogen, is linked to a small rise in risk. The rise grows with years of use and falls again over time after stopping. With oestrogen alone it is smaller. Published estimates differ, so ask for figures that fit your circumstances, and keep going to breast screening.',
            'Oestrogen alone raises the risk of cancer of the womb lining, which is why a progestogen is prescribed with it for anyone who has a womb. There may also be a very small rise in the risk of ovarian cancer.',
            'Tablets raise the risk of blood clots, although it stays low for most women. Forms absorbed through the skin appear to carry less risk of clots and of stroke. Age matters as well. The balance is most favourable for women who are under 60 and within ten years of menopause.',
            'HRT may be unsuitable, or need a specialist’s advice, if you have had breast cancer or another cancer that responds to oestrogen, a blood clot, a stroke or a heart attack. The same goes for active liver disease, untreated high blood pressure and vaginal bleeding that hasn’t been explained. Mention migraines and your family history too.',
            'On the other side of the scales are your symptoms and what they are costing you. Two women with the same medical history can reasonably choose differently, and there are treatments without hormones for those who want them.',
        ],
        seeClinicianIf: [
            'You have chest pain, sudden breathlessness, a drooping face, weakness on one side or slurred speech. Call emergency services.',
            'One leg is painful, hot or swollen. Get medical care today.',
            'You notice a lump or any other change in a breast.',
            'You have vaginal bleeding that you weren’t expecting.',
        ],
        tryThis:
            'Before your appointment, note any close relatives who have had breast or ovarian cancer, a clot or a stroke, and roughly how old they were.',
        questions: [
            'Out of 1,000 women like me, how many would get breast cancer with HRT, and how many without?',
            'Does my history make one form a better choice?',
        ],
        sources: [
            {
                title: 'Risks of hormone replacement therapy',
                publisher: 'Health Service Executive, Ireland',
                url: 'https://www2.hse.ie/medicines/hrt/risks',
            },
            SHARED_SOURCES.hormoneTherapyStatement,
            {
                title: 'Hormone replacement therapy',
                publisher: 'NHS 111 Wales',
                url: 'https://111.wales.nhs.uk/encyclopaedia/h/article/hormonereplacementtherapy/?locale=en',
            },
            {
                title: 'Contraindications to HRT',
                publisher: 'Health Education and Improvement Wales',
                url: 'https://gpcpd.heiw.wales/clinical/hrt/contraindications-to-hrt/',
            },
            {
                title: 'Hormone replacement therapy review',
                publisher: 'Magdalen Medical Practice (NHS)',
                url: 'https://magdalenmedical.nhs.uk/form/hormone-replacement-therapy-hrt-review',
            },
        ],
    },
    {
        id: 'bleeding-and-hrt',
        topic: 'hrt',
        title: 'When does bleeding need checking, on or off HRT?',
        summary: 'Some bleeding is expected, but any at all after a year without periods needs an appointment.',
        paragraphs: [
            'In perimenopause, the years leading up to your last period, it is usual for your cycle to change. Periods may come closer together or further apart, and be lighter or heavier than you are used to. Some changes still need a look: bleeding that soaks a pad or tampon every hour or two, lasts more than a week, regularly comes less than three weeks apart, or happens between periods or after sex.',
            'Once you have gone twelve months without a period, the advice is simple. Any bleeding needs checking, even if it happens only once, even if it is a single spot or some pink or brown discharge, and even if you aren’t sure it is blood.',
            'The cause is usually something treatable and not serious, such as thinning of the vaginal lining or a small growth called a polyp. Occasionally it is cancer, which is easier to treat when found early. A quick referral is routine for that reason, so try not to be alarmed by it. Tests may include an internal examination, an ultrasound scan and a look inside the womb with a thin camera.',
            'HRT adds some bleeding of its own. Certain types are designed to give a regular bleed, like a light period. Irregular bleeding or spotting is also common in the early months, and it usually settles. Tell your prescriber about it either way. Bleeding that is heavy, continues beyond about six months or begins after a settled spell needs investigating, and so does any bleeding after a hysterectomy.',
            'Speak to your prescriber before altering anything yourself, because one part of combined HRT is there to protect the lining of your womb. If you notice spotting after a training session, the same advice applies. Have it checked without assuming that the exercise caused it.',
        ],
        seeClinicianIf: [
            'You are bleeding heavily and feel faint or breathless, or have severe pain. Call emergency services.',
            'You are bleeding and could be pregnant. Get medical advice today.',
            'You have any bleeding after a year without periods.',
            'You use HRT and your bleeding is heavy, new or unexpected.',
        ],
        tryThis:
            'Record any bleeding in your check-in note, with how heavy it was. Book the appointment without waiting for a pattern.',
        questions: [
            'What bleeding should I expect with my type of HRT?',
            'Do I need a scan or a blood test?',
            'What should I do if it happens again?',
        ],
        sources: [
            {
                title: 'Postmenopausal bleeding',
                publisher: 'NHS, via Limelight Health Hub',
                url: 'https://limelighthealthhub.nhs.uk/health-a-to-z/postmenopausal-bleeding-2/',
            },
            {
                title: 'Side effects of oestrogen tablets, patches, gel and spray',
                publisher: 'Health Service Executive, Ireland',
                url: 'https://www2.hse.ie/medicines/oestrogen-tablets-patches-gel-spray/side-effects',
            },
            {
                title: 'Hormone replacement therapy for menopausal women',
                publisher: 'The Dudley Group NHS Foundation Trust',
                url: 'https://www.dgft.nhs.uk/pil/hormone-replacement-therapy-for-menopausal-women',
            },
            {
                title: 'Perimenopause: complications',
                publisher: 'Mosaic Life Care',
                url: 'https://www.mymlc.com/health-information/diseases-and-conditions/p/perimenopause/?section=Complications',
            },
        ],
    },
];
