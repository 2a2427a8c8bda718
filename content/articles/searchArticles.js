import Fuse from 'fuse.js/basic';

const SEARCH_OPTIONS = {
    keys: [{ name: 'title', weight: 3 }, { name: 'topic', weight: 2 }, 'summary'],
    threshold: 0.3,
    ignoreLocation: true,
};

/** Titles and summaries match forgivingly and come first; a body matches when it holds every word of the query. */
export const searchArticles = (articles, { query, topic }) => {
    const inTopic = articles.filter((article) => !topic || article.topic === topic);
    const trimmedQuery = query.trim().toLowerCase();
    if (!trimmedQuery) return inTopic;

    const headlineMatches = new Fuse(inTopic, SEARCH_OPTIONS).search(trimmedQuery).map((result) => result.item);
    const words = trimmedQuery.split(/\s+/);
    const bodyMatches = inTopic.filter(({ body }) => words.every((word) => body.toLowerCase().includes(word)));
    return [...new Set([...headlineMatches, ...bodyMatches])];
};
