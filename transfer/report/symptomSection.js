import { CHECK_IN_SCALES } from '../../constants/labels';
import { LIMITS } from '../../constants/limits';
import { formatSymptomAverage, getSymptomAverage, SYMPTOMS } from '../../training/progress/symptoms';
import { countDaysBetween } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/text';
import { html } from './html';
import { renderCaption, renderSection } from './parts';

// In the units of the sparkline's viewBox. The axis labels lie left of the plot.
const VIEW_BOX = '0 0 120 40';
const PLOT = { left: 16, width: 100, top: 4, height: 32 };

const renderSparkline = (buckets, symptom) => {
    const values = buckets.map((bucket) => getSymptomAverage(bucket, symptom));
    const { min, max } = symptom.isRating ? LIMITS.checkInScale : { min: 0, max: Math.ceil(Math.max(1, ...values)) };
    const getX = (index) => (PLOT.left + ((index + 0.5) / values.length) * PLOT.width).toFixed(1);
    const getY = (value) => (PLOT.top + ((max - value) / (max - min)) * PLOT.height).toFixed(1);

    const renderGridLine = (value) =>
        html`<text x="0" y="${getY(value)}" dy="3">${value}</text
            ><path class="grid" d="M ${PLOT.left} ${getY(value)} h ${PLOT.width}" />`;

    const renderPoint = (value, index) => {
        if (value === null) return null;
        const previousValue = values[index - 1] ?? null;
        return [
            previousValue !== null &&
                html`<path d="M ${getX(index - 1)} ${getY(previousValue)} L ${getX(index)} ${getY(value)}" />`,
            html`<circle cx="${getX(index)}" cy="${getY(value)}" r="1.6" />`,
        ];
    };

    return html`<svg viewBox="${VIEW_BOX}" aria-hidden="true">
        ${[min, max].map(renderGridLine)}${values.map(renderPoint)}
    </svg>`;
};

const renderTile = ({ buckets, totals }, symptom) =>
    html`<div class="tile">
        <h3>${symptom.label}</h3>
        <p><b>${formatSymptomAverage(getSymptomAverage(totals, symptom))}</b> ${symptom.unitText}</p>
        ${renderSparkline(buckets, symptom)}
    </div>`;

const describeScale = ({ label, words }) =>
    `${label}: ${words.map((word, index) => `${index + 1} ${word.toLowerCase()}`).join(', ')}.`;

export const renderSymptomSection = ({ period, buckets, totals }) => {
    if (totals.checkInCount === 0) return renderSection('Symptoms', html`<p>No check-ins in this period.</p>`);

    const dayCount = countDaysBetween(period.from, period.to) + 1;
    return renderSection('Symptoms', [
        html`<div class="tiles">${SYMPTOMS.map((symptom) => renderTile({ buckets, totals }, symptom))}</div>`,
        renderCaption([
            `Averages of check-ins on ${formatNumber(totals.checkInCount)} of ${formatCount(dayCount, 'day')}; each dot is a row of the table below.`,
            ...Object.values(CHECK_IN_SCALES).map(describeScale),
            `Hot flashes: the number since the day before, up to ${LIMITS.hotFlashes.max}.`,
            'These are the app’s own scales, not a validated questionnaire.',
        ]),
    ]);
};
