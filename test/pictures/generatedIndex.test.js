import DESCRIPTIONS from '../../assets/pictures/descriptions.json';
import { loadPictures } from '../../scripts/pictures/loadPictures.mjs';

test('the generated descriptions match the pose files (run `npm run pictures` to update them)', async () => {
    const entries = await loadPictures();

    expect(DESCRIPTIONS).toEqual(Object.fromEntries(entries.map(([key, { description }]) => [key, description])));
});
