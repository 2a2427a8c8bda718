import { PALETTES } from '../../constants/theme';
import { html } from './html';
import { MAX_NOTE_LINE_COUNT, NOTE_SPACING } from './noteSection';

const { ink, inkSoft, accent, plum, outline, hairline } = PALETTES.light;
const LINE_HEIGHT_PT = 12;

// Printers drop backgrounds, so the design uses only text and rules. The two-page limit rests on rows that never wrap
// and on the height limit of `.notes`.
export const STYLESHEET = html`<style>
    * {
        margin: 0;
        box-sizing: border-box;
    }
    body {
        font:
            9pt / ${LINE_HEIGHT_PT}pt Helvetica,
            Arial,
            sans-serif;
        color: ${ink};
        -webkit-text-size-adjust: 100%;
    }
    header {
        padding-bottom: 8pt;
        border-bottom: 2pt solid ${accent};
    }
    h1 {
        font-size: 18pt;
        line-height: 24pt;
    }
    h2 {
        padding: 11pt 0 4pt;
        font-size: 11pt;
        line-height: 14pt;
        color: ${accent};
    }
    h3 {
        font-size: inherit;
    }
    section {
        break-inside: avoid;
    }
    .period {
        font-size: 11pt;
        line-height: 16pt;
        font-weight: bold;
    }
    .caption {
        margin-top: 4pt;
    }
    .caption,
    thead {
        font-size: 8pt;
        line-height: 10.5pt;
        color: ${inkSoft};
    }

    .tiles {
        display: flex;
        gap: 6pt;
    }
    .tile {
        flex: 1;
        padding: 6pt 8pt;
        border: 0.75pt solid ${hairline};
        border-radius: 6pt;
    }
    .tile b {
        font-size: 15pt;
        line-height: 20pt;
    }
    svg {
        display: block;
        width: 100%;
        height: 36pt;
        fill: ${plum};
    }
    svg path {
        stroke: ${plum};
        stroke-width: 1.2;
    }
    svg .grid {
        stroke: ${hairline};
        stroke-width: 0.75;
    }
    svg text {
        font-size: 8.5px;
        fill: ${inkSoft};
    }

    table {
        width: 100%;
        border-collapse: collapse;
        font-variant-numeric: tabular-nums;
    }
    th,
    td {
        padding: 1pt 0 1pt 6pt;
        border-bottom: 0.5pt solid ${hairline};
        font-weight: inherit;
        text-align: right;
        white-space: nowrap;
    }
    th:first-child {
        padding-left: 0;
        text-align: left;
    }
    thead,
    tfoot {
        font-weight: bold;
    }
    thead th {
        border-bottom-color: ${outline};
        vertical-align: bottom;
        white-space: normal;
    }
    .results {
        table-layout: fixed;
    }
    .results th,
    .results td {
        overflow: hidden;
        text-overflow: ellipsis;
    }
    .results th:first-child {
        width: 25%;
    }
    .results th:nth-child(2) {
        width: 9%;
    }

    .notes {
        max-height: ${MAX_NOTE_LINE_COUNT * LINE_HEIGHT_PT}pt;
        overflow: hidden;
    }
    .note {
        display: flex;
        padding-bottom: ${NOTE_SPACING * LINE_HEIGHT_PT}pt;
    }
    .note time {
        flex: 0 0 60pt;
        color: ${inkSoft};
    }
    .note p {
        min-width: 0;
        overflow-wrap: break-word;
    }
</style>`;
