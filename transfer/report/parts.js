import { formatDate } from '../../utils/dates';
import { html } from './html';

export const EMPTY_CELL = '–';

/** "8 Jan 2027" */
export const formatReportDate = (date) => formatDate(date, 'd MMM yyyy');

/** A table row whose first cell is its header. */
const renderRow = ([header, ...cells]) =>
    html`<tr>
        <th scope="row">${header}</th>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;

export const renderTable = ({ className, headers, rows, footer }) =>
    html`<table class="${className}">
        <thead>
            <tr>
                ${headers.map((header) => html`<th scope="col">${header}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(renderRow)}
        </tbody>
        ${
            footer
                ? html`<tfoot>
                      ${renderRow(footer)}
                  </tfoot>`
                : null
        }
    </table>`;

/** A paragraph of small print from the truthy entries of `sentences`. */
export const renderCaption = (sentences) => html`<p class="caption">${sentences.filter(Boolean).join(' ')}</p>`;

export const renderSection = (title, content) =>
    html`<section>
        <h2>${title}</h2>
        ${content}
    </section>`;
