import { SHARED_SOURCES } from './sharedSources';

/** @type {import('./buildArticle').ArticleDefinition[]} */
export const PROTEIN_ARTICLES = [
    {
        id: 'how-much-protein',
        topic: 'protein',
        title: 'How much protein do I need?',
        summary: 'Perhaps a little more than the official figure, and you may be close already.',
        paragraphs: [
            'Protein supplies the material your body uses to repair and maintain muscle. The UK recommendation for adults is 0.75 g a day for each kilogram you weigh. For a woman of 70 kg, or 11 stone, that is a little over 50 g. Women in the UK eat about 67 g a day on average, so most already cover the basics.',
            'There is a case for somewhat more as you get older and start lifting. An international expert group advises at least 1.0 to 1.2 g per kilogram for people over 65. In a review of 49 lifting trials, extra protein added a small amount of lean tissue, and the benefit ran out at around 1.6 g per kilogram.',
            'Neither figure was worked out for women around menopause, so any range for you is borrowed. A reasonable one is 1.0 to 1.2 g per kilogram, and up to 1.6 if you lift regularly. At 70 kg, that is 70 to 84 g a day, with little reason to go past 112 g. If you have kidney trouble or diabetes, ask a clinician before eating more, because some people need to limit protein.',
            'There is no need to hit a number exactly. In one trial, 47 women past menopause lifted for ten weeks while aiming for either 0.8 or 1.2 g per kilogram. Both groups gained about the same strength. Those eating more did slightly better on two walking tests.',
            'Sums based on weight are also less reliable if you are very light or in a much larger body, and a dietitian can give you a better figure. If counting grams makes you anxious about food, leave the arithmetic aside. Some fish, meat, eggs, dairy, beans or tofu at each meal will take most women a good part of the way.',
        ],
        seeClinicianIf: [
            'You have kidney disease, liver disease or diabetes and want to change how you eat.',
            'You have lost your appetite or are losing weight without trying.',
            'Thinking about food or tracking it is causing you distress.',
        ],
        tryThis:
            'Pick one ordinary day and add up your protein roughly, using the labels on the packets. One day is enough to see whether you are close.',
        questions: [
            'Is there any reason for me to limit protein?',
            'Has my kidney function been checked recently?',
            'Would it help me to see a dietitian?',
        ],
        sources: [
            {
                title: 'Protein in a healthy diet',
                publisher: 'British Nutrition Foundation',
                url: 'https://www.nutrition.org.uk/healthy-sustainable-diets/protein/?level=Consumer',
            },
            {
                title: 'Evidence-based recommendations for optimal dietary protein intake in older people',
                publisher: 'PROT-AGE Study Group, via University of Texas Medical Branch',
                url: 'https://researchexperts.utmb.edu/en/publications/evidence-based-recommendations-for-optimal-dietary-protein-intake',
            },
            SHARED_SOURCES.proteinSupplementReview,
            {
                title: 'Moderate increase in protein intake promotes a small additional improvement in functional capacity, but not in muscle strength and lean mass quality, in postmenopausal women',
                publisher: 'Nutrients, via R Discovery',
                url: 'https://discovery.researcher.life/article/moderate-increase-in-protein-intake-promotes-a-small-additional-improvement-in-functional-capacity-but-not-in-muscle-strength-and-lean-mass-quality-in-postmenopausal-women-following-resistance-exercise-a-randomized-clinical-trial/13f89cd2e2b83faa8b2736aa11592e47',
            },
        ],
    },
    {
        id: 'protein-in-everyday-food',
        topic: 'protein',
        title: 'What does enough protein look like on a plate?',
        summary: 'Rough amounts in everyday foods, and a day of meals with a vegetarian option.',
        paragraphs: [
            'A food weighs much more than the protein in it, which makes the numbers confusing at first. It helps to know a few rough amounts by heart.',
            'Meat and fish are the most concentrated. A small grilled chicken breast of 100 g has about 32 g of protein, and a 140 g salmon fillet about 34 g. Two eggs give about 12 g. A glass of milk, a small pot of plain yoghurt and a matchbox-sized piece of Cheddar each give around 7 g.',
            'With plants, the portions need to be more generous. A 200 g serving of cooked lentils has about 15 g, and 150 g of chickpeas or tofu about 12 g. Half a large tin of baked beans has about 10 g. A handful of almonds adds about 6 g, and so do two slices of bread.',
            'Here is how that adds up. Porridge made with milk and topped with almonds comes to nearly 20 g. Two eggs on toast at lunch is about the same. Salmon with rice and vegetables brings the day to roughly 75 g, before any snacks. Have lentil dal with rice and yoghurt in place of the salmon, and it is about 65 g.',
            'You can get stronger without meat. A review of trials comparing animal and plant protein found no difference in strength. Animal protein had a small edge for lean tissue, mainly in people under 50. If most of yours comes from plants, vary the sources across the day, with pulses, soya, grains, nuts and seeds. Check the label on plant milks, since some contain very little protein.',
            'Breakfast is often the easiest place to add some, because toast and marmalade offers so little. Leave room for vegetables, fruit and whole grains too.',
        ],
        seeClinicianIf: [
            'You have kidney trouble or diabetes. Ask before eating more protein.',
            'You have bloating that won’t go away, or a lasting change in your bowel habits.',
            'You are unusually tired, especially with heavy periods or a diet with no animal foods.',
        ],
        tryThis:
            'Add one protein food to the breakfast you already eat, such as an egg, a pot of yoghurt or some baked beans.',
        questions: [
            'Could my diet be short of anything, such as iron or vitamin B12?',
            'Which protein foods suit my other health conditions?',
        ],
        sources: [
            {
                title: 'Good sources of protein',
                publisher: 'British Nutrition Foundation',
                url: 'https://www.nutrition.org.uk/nutritionscience/nutrients-food-and-ingredients/protein.html?limit=1&start=4',
            },
            {
                title: 'Animal protein versus plant protein in supporting lean mass and muscle strength',
                publisher: 'Nutrients',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7926405',
            },
        ],
    },
    {
        id: 'protein-shakes',
        topic: 'protein',
        title: 'Do I need a protein shake after training?',
        summary: 'Ordinary meals do the job, and the timing matters less than the adverts suggest.',
        paragraphs: [
            'No. Protein powder is usually made from milk, soya or peas, and your body uses it much as it uses the protein in a meal. Some women find it handy when they are short of time or appetite. If you eat enough protein already, it has little to add.',
            'The training does most of the work. In a small twelve-week trial, women past menopause lifted three times a week, some on a high-protein diet and some without it. The two groups gained nearly the same amount of muscle. A larger review, covering 49 trials in adults, did find a benefit from protein supplements. It averaged about 300 g of extra lean tissue over a whole training programme, and it was smaller in older people.',
            'You don’t have to eat the moment you put the weights down, either. Researchers pooled some twenty trials of taking protein close to a workout. Once they allowed for other differences, above all how much protein people ate in the whole day, the timing made no clear difference to strength or muscle. Your next normal meal will do.',
            'You may have heard that extra protein is hard on the kidneys. In 28 trials of adults without kidney disease, higher intakes didn’t worsen how well the kidneys filtered the blood. Those trials can’t tell us much about many years of very high intake, and they don’t apply to anyone whose kidneys are already under strain. If you have kidney trouble or diabetes, ask a clinician first.',
            'If you like the convenience of a powder, look for a short list of ingredients. Some blends sold for menopause include herbs or added vitamins that may not mix well with medicines, so show the label to a pharmacist.',
        ],
        seeClinicianIf: [
            'Your lips, tongue or throat swell, or you struggle to breathe, after any food or drink. Call emergency services.',
            'You have swollen ankles, or urine that is persistently frothy or has blood in it.',
            'You rely on shakes because eating has become difficult.',
        ],
        tryThis:
            'Before your next session, decide what your following meal will be and check that it includes a protein food you enjoy.',
        questions: [
            'Could anything in this product interfere with my medicines?',
            'Should my kidneys be checked before I eat more protein?',
        ],
        sources: [
            SHARED_SOURCES.liftingAndProteinTrial,
            SHARED_SOURCES.proteinSupplementReview,
            {
                title: 'The effect of protein timing on muscle strength and hypertrophy: a meta-analysis',
                publisher: 'Journal of the International Society of Sports Nutrition',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC3879660',
            },
            {
                title: 'Changes in kidney function do not differ between healthy adults consuming higher- compared with lower- or normal-protein diets',
                publisher: 'The Journal of Nutrition',
                url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6236074',
            },
        ],
    },
];
