import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const BONE_ARTICLES = [
    {
        id: 'bones-at-menopause',
        topic: 'bone',
        title: 'What happens to my bones at menopause?',
        summary: 'Bone loss speeds up for a few years around your last period, then slows again.',
        paragraphs: [
            'Bone is living tissue. All your life, your body clears away small patches of old bone and lays down new bone in their place, and oestrogen helps to keep the two jobs in step. When oestrogen falls, the clearing runs ahead. You can’t feel this happening, and it doesn’t ache.',
            'A long American study scanned women repeatedly as they went through menopause. Loss was quickest over about three years, from a year before the last period to two years after it. Then it slowed, though it didn’t stop. Across the ten years around menopause, the women lost on average about a tenth of their bone density at the spine, and a little less at the hip.',
            'Losing some density is an ordinary part of getting older. Osteoporosis is the name for bone that has thinned enough to break more easily than it should, most often at the wrist, hip or spine. As many as one woman in two may have such a break at some point, so it is worth finding out where you stand while you feel well.',
            'Some things raise the odds: a parent who broke a hip, an early menopause, a low body weight, smoking, heavy drinking, and long-term use of steroid tablets or certain breast cancer medicines. Any one of them is a good reason to ask a clinician about your risk.',
            'Day to day, the usual guidance is to give your bones regular work through lifting and some impact, to practise your balance, and to get enough calcium and vitamin D. Where the risk is high there are medicines too, and exercise doesn’t take their place. Menopause by itself is no reason to give up lifting, carrying or any sport that you enjoy.',
        ],
        seeClinicianIf: [
            'You have sudden, severe back pain. Get medical care today.',
            'You have broken a bone in a fall from standing height or less.',
            'You have lost more than 4 cm (about an inch and a half) in height.',
            'Your periods stopped early, whether naturally or after surgery or treatment.',
        ],
        tryThis:
            'Ask your family whether either of your parents broke a hip, became very stooped or was told they had osteoporosis. A clinician will want to know.',
        questions: [
            'Given my history, what is my risk of breaking a bone?',
            'Do any of my medicines or conditions affect my bones?',
            'Am I getting enough calcium and vitamin D?',
        ],
        sources: [
            {
                title: 'Bone mineral density loss in relation to the final menstrual period (the SWAN study)',
                publisher: 'Journal of Bone and Mineral Research',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3378821',
            },
            {
                title: 'Osteoporosis',
                publisher: 'nidirect',
                url: 'https://www.nidirect.gov.uk/conditions/osteoporosis',
            },
            {
                title: 'Osteoporosis risk check',
                publisher: 'International Osteoporosis Foundation',
                url: 'https://riskcheck.osteoporosis.foundation/en/form',
            },
            SHARED_SOURCES.osteoporosisConsensusSummary,
        ],
    },
    {
        id: 'exercise-and-bone',
        topic: 'bone',
        title: 'What can lifting and heel drops do for my bones?',
        summary: 'Heavy, supervised training has the best evidence, and light exercise alone may do little.',
        paragraphs: [
            'Bone responds to forces bigger than the ones it is used to. A working muscle pulls on it, and a landing sends a jolt through it. UK guidance for bone health therefore pairs strength training on two or three days a week with short bursts of moderate impact, such as jogging or a dance class, on most days.',
            'The best-known trial took 101 women past menopause who had low bone density. Half lifted very heavy weights and did impact work twice a week, under supervision. After eight months their spines were slightly denser on average, and their hips had held steady. The other half did light exercise at home and lost a little bone. These women were about 65 and carefully screened, so their results can’t tell you what yours would be.',
            'Impact on its own is less convincing. In one study, 50 small jumps on most days made a difference at the hip before menopause, and none afterwards. In another, a year of daily heel drops after menopause brought no measurable gain. It makes sense to think of heel drops as a companion to lifting and a first step towards firmer impact.',
            'Oakrise follows the principles of the guidance. You learn each movement with a light weight, and the load rises as you are ready, because heavier loads give bone more reason to adapt. It is gentler than that supervised trial, and no app can tell you what your next scan will show. If your heaviest dumbbells have started to feel easy, it is time for heavier ones.',
            'There is firmer evidence for staying on your feet. In a review of 108 trials in people over 60, exercise cut the rate of falls by nearly a quarter. Many broken wrists and hips begin with a fall, so strong legs and good balance matter whatever a scan says.',
        ],
        seeClinicianIf: [
            'You have sudden, severe back pain or can’t put weight on a leg. Get medical care today.',
            'You have osteoporosis, have had a spinal fracture or have fallen in the past year. Ask before adding impact.',
            'Impact brings pain, leaking or pelvic heaviness.',
        ],
        tryThis:
            'If impact suits you, do ten gentle heel drops while the kettle boils on a day without a session. Keep a hand on the worktop.',
        questions: [
            'Is there any reason for me to limit impact or heavy lifting?',
            'Do my bones need anything besides exercise?',
        ],
        sources: [
            {
                title: 'The LIFTMOR randomized controlled trial',
                publisher: 'Journal of Bone and Mineral Research, via Griffith University',
                url: 'https://research-repository.griffith.edu.au/items/cf53aa6f-ece1-47ae-84d1-ca882ac133d2',
            },
            {
                title: 'Pre- and postmenopausal women have different bone mineral density responses to the same high-impact exercise',
                publisher: 'Journal of Bone and Mineral Research',
                url: 'https://pubmed.ncbi.nlm.nih.gov/9844097/?dopt=Abstract',
            },
            {
                title: 'Weight-bearing exercise and ground reaction forces: a 12-month randomized controlled trial',
                publisher: 'Bone, via ISC',
                url: 'https://search.isc.ac/inventory/10/489646.htm',
            },
            {
                title: 'Exercise reduces the rate of falls in people 60 years and older living in the community',
                publisher: 'Chartered Society of Physiotherapy',
                url: 'https://www.csp.org.uk/frontline/article/exercise-reduces-rate-falls-people-60-years-older-living-community',
            },
            SHARED_SOURCES.osteoporosisConsensusReport,
        ],
    },
    {
        id: 'bone-density-scan',
        topic: 'bone',
        title: 'Do I need a bone density scan?',
        summary: 'Who is offered a DXA scan, what it is like and how to read the result.',
        paragraphs: [
            'Many women in their forties and fifties don’t need one yet. It depends on your risk, and the first step is usually a conversation. A clinician puts your age, height, weight and medical history into a calculator that estimates your chance of breaking a bone in the years ahead. The answer helps you both decide whether a scan would be useful.',
            'You are more likely to be offered one if you have broken a bone easily, had an early menopause, take steroid tablets or are having certain treatments for breast cancer. Practice varies by country. In the United States, screening is advised for all women from 65, and for younger women past menopause whose risk is raised.',
            'The scan is called a DXA, sometimes written DEXA. You lie on your back on a padded table while the scanner passes above your hip and spine. It is painless, takes up to about 20 minutes and uses much less radiation than an ordinary X-ray. Wear something without zips or metal fastenings.',
            'The result usually comes as a T-score, which compares your bone density with that of a healthy young adult. After menopause, a score of minus 1 or above counts as normal. Between minus 1 and minus 2.5 is called osteopenia, or low bone density. Minus 2.5 or below is osteoporosis. Results are read differently before menopause, so ask what yours means for your age.',
            'The score is only part of the picture. In one very large study of women past menopause, those with the lowest scores were the likeliest to break a bone, yet about four in five breaks happened in women outside the osteoporosis range, because there were so many more of them. That is why a clinician weighs your score alongside your history before suggesting what to do.',
        ],
        seeClinicianIf: [
            'You have broken a bone after a minor fall or knock.',
            'You are getting shorter or more stooped, or have back pain that you can’t explain.',
            'You had an early menopause, take steroid tablets long term or are on hormone-blocking cancer treatment.',
        ],
        tryThis:
            'Measure your height, barefoot against a wall, and compare it with the height you have always given. Take both numbers to your next appointment.',
        questions: [
            'Can we work out my fracture risk today?',
            'Would a scan change what you advise?',
            'If I don’t need one now, when should I ask again?',
        ],
        sources: [
            {
                title: 'Bone density scan (DXA scan)',
                publisher: 'Macmillan Cancer Support',
                url: 'https://www.macmillan.org.uk/cancer-information-and-support/diagnostic-tests/bone-density-scan',
            },
            {
                title: 'Bone density scan',
                publisher: 'Osteoporosis New Zealand',
                url: 'https://osteoporosis.org.nz/individuals-families/how-is-osteoporosis-diagnosed/bone-density-scan',
            },
            {
                title: 'USPSTF recommends osteoporosis screening for women 65 years and older',
                publisher: 'HealthDay, via Drugs.com',
                url: 'https://www.drugs.com/news/uspstf-recommends-osteoporosis-screening-women-65-years-older-123283.html',
            },
            {
                title: 'Classification of bone mineral density (World Health Organization)',
                publisher: 'Clinical and Molecular Allergy',
                url: 'https://clinicalmolecularallergy.biomedcentral.com/articles/10.1186/1476-7961-2-9/tables/1',
            },
            {
                title: 'Bone mineral density thresholds for pharmacological intervention to prevent fractures',
                publisher: 'PubMed',
                url: 'https://pubmed.ncbi.nlm.nih.gov/15159268/',
            },
        ],
    },
    {
        id: 'lifting-with-osteoporosis',
        topic: 'bone',
        title: 'Can I lift if I have osteopenia or osteoporosis?',
        summary: 'Usually yes, with a clinician’s advice and some care over bending and impact.',
        paragraphs: [
            'A scan result can make you wary of things you did last week without a thought, and many people become less active after a diagnosis. The UK experts who wrote the guidance on exercise and osteoporosis hoped to change that. They concluded that most people with the condition can and should keep exercising. Talk to your clinician or a physiotherapist first, because the details depend on your own history.',
            'The guidance has three parts. The first is strength: learn the technique, then raise the weight gradually until eight to twelve repetitions are real work. The second is balance, to make falls less likely. If you are unsteady on your feet, strength and balance come before any impact. The third is posture, which means training the muscles that run along your back.',
            'The main caution is about curling your spine a long way forward, especially with a weight in your hands. Sit-ups and toe touches are the familiar examples, and Oakrise leaves them out for everyone. You can still reach the floor. Push your hips back, bend your knees and let your back stay long. This is the hip hinge, and it works as well for a laundry basket as for a dumbbell.',
            'Impact depends on whether you have broken bones before. For people who have had a spinal fracture, or several breaks from minor falls, the usual advice is nothing more jarring than a brisk walk. Others can often build up to moderate impact. Until you have asked, limit impact in Settings to heel drops only, or turn it off if you have had such fractures or a recent fall.',
            'If you have been prescribed a medicine for your bones, exercise goes alongside it. Feeling stronger doesn’t tell you what your bone density is doing, so keep your follow-up appointments.',
        ],
        seeClinicianIf: [
            'Back pain comes with numbness around your groin or new loss of bladder or bowel control. Call emergency services.',
            'You have sudden, severe back pain, even without a fall. Get medical care today.',
            'You have fallen in the past year or often feel unsteady.',
        ],
        tryThis:
            'Stand a short step from a wall, facing away from it. With soft knees and a long back, push your hips back until they touch it, then stand tall. Repeat five times.',
        questions: [
            'Could I have had a spinal fracture without knowing?',
            'How much impact is right for me?',
            'Can a physiotherapist check my lifting technique?',
        ],
        sources: [
            {
                title: 'Strong, Steady and Straight: UK consensus statement on physical activity and exercise for osteoporosis',
                publisher: 'British Journal of Sports Medicine, via University of Southampton',
                url: 'https://eprints.soton.ac.uk/456586/',
            },
            SHARED_SOURCES.osteoporosisConsensusSummary,
            SHARED_SOURCES.osteoporosisConsensusReport,
            {
                title: 'Strong, steady and straight: exercise recommendations for osteoporosis and bone health',
                publisher: 'Society for Endocrinology',
                url: 'https://endocrinology.org/endocrinologist/135-spring20/features/strong-steady-and-straight-exercise-recommendations-for-osteoporosis-and-bone-health',
            },
        ],
    },
];
