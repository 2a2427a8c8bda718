import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const MUSCLE_ARTICLES = [
    {
        id: 'getting-stronger-in-midlife',
        topic: 'muscle',
        title: 'Is it too late to get stronger?',
        summary: 'Women gain strength on both sides of menopause, often within a few months.',
        paragraphs: [
            'No. Muscle goes on responding to training through your forties, your fifties and well beyond, and you don’t need to have been sporty before.',
            'If your body feels different lately, there is a reason. A large American study followed women through menopause with body scans. As the transition began, they started to lose lean tissue, which includes muscle, and to gain fat more quickly than before. Both changes levelled off about two years after the last period. Their weight rose no faster than it had been rising already, which helps to explain how clothes can fit differently while the scales say very little.',
            'Lifting gives your body a reason to hold on to muscle. In one small trial, women of about 52 trained with free weights twice a week for ten weeks. They became stronger in the legs and upper body whether or not they had reached menopause, and nobody was injured.',
            'Muscle size is slower to change and less predictable. In that trial, only the women who had not reached menopause gained a measurable amount. In another, women of about 58, all past menopause, did gain some after lifting three times a week for twelve weeks. It may simply take more work than it once did. The gains were modest in both, so you are very unlikely to become bulky by accident.',
            'Strength can arrive well before any change in the mirror, partly because you get better at using the muscle you already have. You may notice it first when you lift a suitcase, climb the stairs with the shopping or get up from a low sofa. Two or three sessions a week, with a day between them, is the usual place to start.',
        ],
        seeClinicianIf: [
            'You get chest discomfort, dizziness or breathlessness with light effort. Get prompt advice before you train.',
            'You have heart disease, diabetes, kidney disease or uncontrolled blood pressure, or have had recent surgery. Ask before starting.',
            'You are getting weaker or losing weight without knowing why.',
        ],
        tryThis:
            'Do the 30-second sit-to-stand in Progress this week. Repeat it in about six weeks with the same chair, and compare the two.',
        questions: [
            'Does anything in my history affect how I should start lifting?',
            'Could any of my medicines affect my muscles or my balance?',
        ],
        sources: [
            {
                title: 'Changes in body composition and weight during the menopause transition',
                publisher: 'JCI Insight',
                url: 'https://www.ncbi.nlm.nih.gov/pubmed/?term=10.1172/jci.insight.124865',
            },
            {
                title: 'Resistance training alters body composition in middle-aged women depending on menopause',
                publisher: 'BMC Women’s Health',
                url: 'https://bmcwomenshealth.biomedcentral.com/articles/10.1186/s12905-023-02671-y',
            },
            SHARED_SOURCES.liftingAndProteinTrial,
        ],
    },
    {
        id: 'how-heavy-to-lift',
        topic: 'muscle',
        title: 'How heavy should my weights be?',
        summary: 'Heavy enough that the last few repetitions take effort, with two or three still in hand.',
        paragraphs: [
            'You may have heard that women in midlife should lift heavy. Heavy means heavy for you, on that exercise, today. A dumbbell that is plenty for a press above your head may be far too light for a squat, because your legs are much stronger than your shoulders.',
            'One complete movement is a repetition, or rep, and a run of them is a set. Long-standing guidance for beginners is to use a weight you can lift about eight to twelve times, on two or three days a week. Your first sessions will feel lighter than that on purpose, while you learn where your feet and elbows go.',
            'After that, ask yourself at the end of each set how many more tidy reps you could have done. If the answer is two or three, mark the set Right. If you could have gone on and on, mark it Easy. If you had one left at most, or had to swing, lean or hold your breath to finish, mark it Hard. Oakrise uses your answers to choose your next weight and reps, so an honest Hard is useful.',
            'You don’t have to carry on until the weight won’t move. A review of eight studies found that people who stopped short of that point gained at least as much strength as those who reached it.',
            'The weight does need to rise over time. Across 28 studies, mostly in young adults, light weights built about as much muscle as heavy ones when every set was taken to exhaustion, but moderate and heavy weights built more strength. When the next dumbbell is a big jump, adding reps with the one you have will help you get there.',
            'Expect some variation. A weight that felt fine on Monday can feel stubborn on Thursday after a poor night, and it is sensible to use a lighter one.',
        ],
        seeClinicianIf: [
            'You have chest pain or pressure, unusual breathlessness or a sudden, severe headache, or you faint. Call emergency services.',
            'A lift keeps causing sharp joint pain, tingling or numbness.',
            'You notice a new bulge in your abdomen or groin.',
        ],
        tryThis:
            'In your next session, pause after each set and say how many more good reps you had in you. Then choose Easy, Right or Hard.',
        questions: [
            'Is my blood pressure well enough controlled for heavier lifting?',
            'Should an old injury or operation change which lifts I do?',
        ],
        sources: [
            {
                title: 'Progression models in resistance training for healthy adults (2009)',
                publisher: 'American College of Sports Medicine, via Medscape',
                url: 'https://www.medscape.com/viewarticle/717047',
            },
            {
                title: 'Effect of training leading to repetition failure on muscular strength',
                publisher: 'Sports Medicine',
                url: 'https://link.springer.com/doi/10.1007/s40279-015-0451-3',
            },
            {
                title: 'Resistance training load effects on muscle hypertrophy and strength gain',
                publisher: 'Medicine and Science in Sports and Exercise, via University of Jyväskylä',
                url: 'https://jyx.jyu.fi/handle/123456789/75929',
            },
        ],
    },
    {
        id: 'soreness-or-injury',
        topic: 'muscle',
        title: 'Is this ache normal?',
        summary: 'How to tell ordinary muscle soreness from pain that needs attention.',
        paragraphs: [
            'If you did your first squats on Monday and the stairs are an event by Wednesday, you have met delayed muscle soreness. It is a dull, stiff, tender feeling spread through the muscles you worked, usually on both sides. It tends to follow anything new or harder than usual, however fit you are, and it normally clears in two to five days.',
            'It also gets milder as your body learns the movement, and you don’t need it to make progress. In one small study, people who eased in over three weeks avoided the soreness and gained just as much strength and muscle as people who started hard and ached.',
            'While it lasts, a walk, some light stretching or a gentle massage may feel good. With mild stiffness you can train, perhaps on Low. If you are sore enough to move differently, give it another day or two.',
            'An injury tends to feel different. The pain is often sharp, sits in one spot or on one side, and starts during the exercise or within hours. There may be swelling or bruising. Stop that exercise and rest the area, and get advice if it is severe or hasn’t begun to improve in a few days.',
            'Joints that grumble are somewhere in between. As a rule of thumb, mild discomfort that settles by the next day is acceptable. If it builds as you go or lingers, make the movement smaller, then try a lighter weight, then use Swap for a version that is often more comfortable.',
            'Never put chest discomfort down to sore muscles or a hot flash. It is the commonest sign of a heart attack in women, who are also somewhat more likely than men to feel breathless or sick, or to have pain in the back or jaw.',
        ],
        seeClinicianIf: [
            'You have chest pressure, unusual breathlessness, a cold sweat, or arm, jaw or back pain unlike working muscle. Call emergency services.',
            'You have severe muscle pain with dark, cola-coloured urine. Get medical care straight away.',
            'One calf is hot and swollen, or you can’t bear weight. Get medical care today.',
            'Soreness worsens or lasts more than five days.',
        ],
        tryThis:
            'When something aches, use your check-in note to record where it is and when it began. Look back in three days.',
        questions: [
            'Is this pain coming from a muscle, a tendon or the joint?',
            'What can I keep doing while it settles?',
        ],
        sources: [
            {
                title: 'Pain and injuries after exercise',
                publisher: 'NHS inform',
                url: 'https://www.nhsinform.scot/illnesses-and-conditions/muscle-bone-and-joints/pain-and-injuries-after-exercise/',
            },
            {
                title: 'Muscle damage and muscle remodeling: no pain, no gain?',
                publisher: 'Journal of Experimental Biology',
                url: 'https://pubmed.ncbi.nlm.nih.gov/21270317/',
            },
            {
                title: 'Signs and symptoms of rhabdomyolysis',
                publisher: 'US Centers for Disease Control and Prevention',
                url: 'https://www.cdc.gov/niosh/topics/rhabdo/symptoms.html',
            },
            SHARED_SOURCES.heartAttackSigns,
        ],
    },
    {
        id: 'pelvic-floor-and-lifting',
        topic: 'muscle',
        title: 'What if I leak when I lift or jump?',
        summary: 'Leaks are common and treatable, and your pelvic floor can be trained like other muscles.',
        paragraphs: [
            'Your pelvic floor is a sling of muscle that runs from your pubic bone to your tailbone. It supports your bladder, womb and bowel, and helps you hold on until you reach the toilet. Childbirth and menopause can both weaken it. A cough, a landing or a heavy lift can then bring more pressure than it can hold, and a little urine escapes. Clinicians call this stress incontinence, and they hear about it every day.',
            'It seldom means giving up exercise. Moderate activity such as walking goes with a lower risk of leaking, although athletes leak more often than other women. Research is mixed on whether strenuous exercise contributes to prolapse, where a pelvic organ sits lower than it should and causes a dragging feeling or a bulge.',
            'The first treatment for leaks is pelvic floor training. UK guidance is that women should be offered a supervised programme lasting at least three months. The supervision matters, because many women who learn from a leaflet practise incorrectly for years. A pelvic health physiotherapist can check what your muscles are really doing.',
            'To find them, sit comfortably and squeeze as though holding in wind, then carry that feeling forwards and upwards as though holding in urine. Keep breathing, and keep your buttocks and thighs relaxed. Then let go completely. Don’t practise by stopping your flow on the toilet.',
            'When you lift, tighten those muscles just before the effort and breathe out through the hardest part. If you still leak or feel heaviness, use a lighter weight and soften the impact until you have had advice. In Settings you can limit impact to heel drops, or turn it off and do balance work in its place.',
        ],
        seeClinicianIf: [
            'You suddenly lose bladder or bowel control, with back pain or numbness around your groin. Call emergency services.',
            'You feel heaviness, dragging or a bulge in your vagina.',
            'You have pelvic pain, pain on passing urine or blood in your urine.',
            'Leaks bother you, however small they are.',
        ],
        tryThis:
            'Each time you sit down to a meal today, do a few slow pelvic floor squeezes, relaxing fully after each one.',
        questions: [
            'Can you refer me to a pelvic health physiotherapist?',
            'Could menopause be contributing to my bladder symptoms?',
            'Which exercises should I adjust for now?',
        ],
        sources: [
            {
                title: 'Quality statement 4: supervised pelvic floor muscle training',
                publisher: 'National Institute for Health and Care Excellence',
                url: 'https://nice.org.uk/guidance/qs77/chapter/Quality-statement-4-Supervised-pelvic-floor-muscle-training',
            },
            {
                title: 'Pelvic floor exercises for women',
                publisher: 'North Tees and Hartlepool NHS Foundation Trust',
                url: 'https://nth.nhs.uk/resources/pelvic-floor-exercises-for-women',
            },
            {
                title: 'Coached pelvic floor muscle exercise',
                publisher: 'Trinity College Dublin',
                url: 'https://tcd.ie/mammi/mooc/session2/coached_pelvic_floor_muscle_exercise.html',
            },
            {
                title: 'Is physical activity good or bad for the female pelvic floor? A narrative review',
                publisher: 'Sports Medicine',
                url: 'https://link.springer.com/doi/10.1007/s40279-019-01243-1',
            },
        ],
    },
];
