/** Sources that more than one article cites. */
export const SHARED_SOURCES = {
    aerobicExerciseTrial: {
        title: 'Efficacy of exercise for menopausal symptoms: a randomized controlled trial',
        publisher: 'Menopause, via Kaiser Permanente Division of Research',
        url: 'https://divisionofresearch.kaiserpermanente.org/publications/efficacy-of-exercise-for-menopausal-symptoms-a-randomized-controlled-trial/',
    },
    heartAttackSigns: {
        title: 'Don’t die of doubt: know the signs',
        publisher: 'American Heart Association',
        url: 'https://www.heart.org/en/affiliates/dont-die-of-doubt_know-the-signs',
    },
    hormoneTherapyStatement: {
        title: 'The 2022 hormone therapy position statement of the North American Menopause Society: highlights',
        publisher: 'Australasian Menopause Society',
        url: 'https://www.menopause.org.au/hp/position-statements/the-2022-hormone-therapy-position-statement-of-the-north-american-menopause-society',
    },
    hotFlashMechanisms: {
        title: 'Menopausal hot flashes: mechanisms, endocrinology, treatment',
        publisher: 'Journal of Steroid Biochemistry and Molecular Biology',
        url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4612529',
    },
    liftingAndProteinTrial: {
        title: 'Analysis of combinatory effects of free weight resistance training and a high-protein diet on body composition and strength capacity in postmenopausal women',
        publisher: 'The Journal of Nutrition, Health and Aging',
        url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC12877237/',
    },
    nonhormoneTherapyStatement: {
        title: 'Nonhormonal management of menopause-associated vasomotor symptoms: key points (2023)',
        publisher: 'The Menopause Society, via Guideline Central',
        url: 'https://www.guidelinecentral.com/guideline/9842/',
    },
    osteoporosisConsensusSummary: {
        title: 'UK consensus statement on physical activity and exercise for osteoporosis: a summary',
        publisher: 'British Journal of Sports Medicine blog',
        url: 'https://blogs.bmj.com/bjsm/2023/10/30/steady-and-straight-uk-consensus-statement-on-physical-activity-and-exercise-for-osteoporosis',
    },
    osteoporosisConsensusReport: {
        title: 'Physiotherapists’ guidance is needed when people with vertebral fractures start exercise regimes',
        publisher: 'PhysioUpdate',
        url: 'https://www.physioupdate.co.uk/news/physiotherapists-guidance-is-needed-when-people-with-vertebral-fractures-start-exercise-regimes/',
    },
    proteinSupplementReview: {
        title: 'A systematic review, meta-analysis and meta-regression of the effect of protein supplementation on resistance training-induced gains in muscle mass and strength in healthy adults',
        publisher: 'British Journal of Sports Medicine, via ResearchGate',
        url: 'https://www.researchgate.net/publication/318368028_A_systematic_review_meta-analysis_and_meta-regression_of_the_effect_of_protein_supplementation_on_resistance_training-induced_gains_in_muscle_mass_and_strength_in_healthy_adults',
    },
    sleepAcrossMenopause: {
        title: 'Optimizing sleep across the menopausal transition',
        publisher: 'Climacteric',
        url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC10416747',
    },
};
