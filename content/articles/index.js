import { BONE_ARTICLES } from './bone';
import { buildArticle } from './buildArticle';
import { HOT_FLASH_ARTICLES } from './hotFlashes';
import { HRT_ARTICLES } from './hrt';
import { MUSCLE_ARTICLES } from './muscle';
import { PROTEIN_ARTICLES } from './protein';
import { SLEEP_ARTICLES } from './sleep';

export const TOPIC_LABELS = {
    bone: 'Bone',
    muscle: 'Muscle',
    protein: 'Protein',
    sleep: 'Sleep',
    hrt: 'HRT',
    hotFlashes: 'Hot flashes',
};

/**
 * In the order of ARTICLE_TOPICS, then in suggested reading order.
 * @type {import('./buildArticle').Article[]}
 */
export const ARTICLES = [
    ...BONE_ARTICLES,
    ...MUSCLE_ARTICLES,
    ...PROTEIN_ARTICLES,
    ...SLEEP_ARTICLES,
    ...HRT_ARTICLES,
    ...HOT_FLASH_ARTICLES,
].map(buildArticle);
