/**
 * @typedef {{title: string, publisher: string, url: string}} ArticleSource
 *
 * @typedef {object} Article
 * @property {string} id
 * @property {'bone'|'muscle'|'protein'|'sleep'|'hrt'|'hotFlashes'} topic
 * @property {string} title
 * @property {string} summary One sentence, for the list card.
 * @property {string} body Plain text; a blank line separates paragraphs.
 * @property {string[]} seeClinicianIf Each entry completes "See a clinician if". Emergencies are first.
 * @property {string} tryThis
 * @property {string[]} questions Two to four, to take to a clinician.
 * @property {ArticleSource[]} sources
 * @property {number} minutes Reading time of `body`, `seeClinicianIf`, `tryThis` and `questions`, rounded up.
 *
 * @typedef {Omit<Article, 'body'|'minutes'> & {paragraphs: string[]}} ArticleDefinition
 */

const WORDS_PER_MINUTE = 200;

/**
 * @param {ArticleDefinition} definition
 * @returns {Article}
 */
export const buildArticle = ({ paragraphs, ...fields }) => {
    const body = paragraphs.join('\n\n');
    const text = [body, ...fields.seeClinicianIf, fields.tryThis, ...fields.questions].join(' ');
    const wordCount = text.split(/\s+/).length;
    return { ...fields, body, minutes: Math.ceil(wordCount / WORDS_PER_MINUTE) };
};
