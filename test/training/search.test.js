import { ARTICLES } from '../../content/articles';
import { searchArticles } from '../../content/articles/searchArticles';
import { CATALOGUE } from '../../content/catalogue';
import { searchExercises } from '../../training/exerciseSearch';

const findIds = (filters) => searchExercises(CATALOGUE.exercises, { query: '', ...filters }).map(({ id }) => id);

describe('exercise search', () => {
    test.each([
        ['goblet squat', 'goblet-squat'],
        ['goblit sqat', 'goblet-squat'],
        ['squat goblet', 'goblet-squat'],
        ['  RDL ', 'romanian-deadlift'],
        ['pushup', 'push-up'],
        ['lat pull down', 'lat-pulldown'],
    ])('"%s" has %s among the first three', (query, expectedId) => {
        expect(findIds({ query }).slice(0, 3)).toContain(expectedId);
    });

    test('finds a lift by its main muscle', () => {
        expect(findIds({ query: 'buttocks' })).toContain('glute-bridge');
    });

    test('combines the pattern and equipment filters', () => {
        expect(findIds({ pattern: 'squat', equipment: 'bands' })).toEqual(['shallow-band-squat', 'band-squat']);
    });

    test('finds nothing for nonsense', () => {
        expect(findIds({ query: 'zzqxv' })).toEqual([]);
    });
});

describe('article search', () => {
    test('forgives a misspelled topic', () => {
        expect(searchArticles(ARTICLES, { query: 'protien', topic: null })[0].topic).toBe('protein');
    });

    test('finds a word that is only in a body', () => {
        const articles = [
            { title: 'One', body: 'Lentils and tofu.' },
            { title: 'Two', body: 'Sleep.' },
        ];
        expect(searchArticles(articles, { query: 'TOFU', topic: null })).toEqual([articles[0]]);
    });
});
