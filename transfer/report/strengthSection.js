import { findTopSet, formatScore } from '../../training/progress/lifts';
import { listTrendSets } from '../../training/progress/trend';
import { formatSet } from '../../utils/setText';
import { formatCount, formatNumber } from '../../utils/text';
import { html } from './html';
import { renderCaption, renderSection, renderTable } from './parts';

const MAX_LIFT_COUNT = 6;

const listCells = (lift, profile) => {
    const { name, bestSets, scoreType } = lift;
    const formatCell = (set) => {
        const setText = formatSet(set, lift, profile);
        return scoreType === 'estimate' ? `${setText} (${formatScore(set, lift, profile)})` : setText;
    };
    const sets = [bestSets[0], listTrendSets(bestSets).at(-1), findTopSet(bestSets)];
    return [name, formatNumber(bestSets.length), ...sets.map(formatCell)];
};

export const renderStrengthSection = ({ lifts, profile }) => {
    if (lifts.length === 0) return renderSection('Strength', html`<p>No lifts in this period.</p>`);

    const shownLifts = lifts.slice(0, MAX_LIFT_COUNT);
    const omittedCount = lifts.length - shownLifts.length;
    return renderSection('Strength', [
        renderTable({
            className: 'results',
            headers: ['Lift', 'Sessions', 'First', 'Latest', 'Best'],
            rows: shownLifts.map((lift) => listCells(lift, profile)),
        }),
        renderCaption([
            'Each figure is the best set of a session. Latest skips sessions that were lighter on purpose.',
            shownLifts.some(({ scoreType }) => scoreType === 'estimate') &&
                'In brackets is estimated strength, weight × (1 + reps ÷ 30), which was not tested. Dumbbell weights are for one dumbbell.',
            omittedCount > 0 && `Left out: ${formatCount(omittedCount, 'other lift')}.`,
        ]),
    ]);
};
