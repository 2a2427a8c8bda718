import { BENCHMARK_LABELS } from '../../constants/labels';
import { getMaxValue } from '../../training/benchmarks';
import { formatNumber } from '../../utils/text';
import { html } from './html';
import { formatReportDate, renderCaption, renderSection, renderTable } from './parts';

const listCells = ({ type, timer, seconds, unit }, results) => {
    const maxValue = getMaxValue(results);
    const formatResult = ({ value, date }) => `${formatNumber(value, 1)} (${formatReportDate(date)})`;
    return [
        `${BENCHMARK_LABELS[type]} in ${timer === 'countDown' ? `${seconds} s` : unit.plural}`,
        formatNumber(results.length),
        ...[results[0], results.at(-1), results.find(({ value }) => value === maxValue)].map(formatResult),
    ];
};

export const renderBenchmarkSection = (benchmarks, protocols) => {
    if (benchmarks.length === 0) return renderSection('Benchmarks', html`<p>No benchmarks in this period.</p>`);

    const rows = Object.values(protocols).flatMap((protocol) => {
        const results = benchmarks.filter(({ type }) => type === protocol.type);
        return results.length > 0 ? [listCells(protocol, results)] : [];
    });
    return renderSection('Benchmarks', [
        renderTable({ className: 'results', headers: ['Test', 'Results', 'First', 'Latest', 'Best'], rows }),
        renderCaption(['Self-tested without supervision, and not compared with population norms.']),
    ]);
};
