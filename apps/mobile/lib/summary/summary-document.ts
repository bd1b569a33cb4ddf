import { t } from '../i18n';
import { formatSpan } from '../i18n/format-insights';
import { html } from './markup';
import type { SummaryPage } from './page';
import { summarySections } from './sections';

// Black on white, and no meaning in colour alone, since it is likely to be printed.
const STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  body {
    margin: 0;
    color: #000;
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  h1 {
    margin: 0;
    font-size: 20pt;
  }
  h2 {
    margin: 10pt 0 3pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p,
  ol {
    margin: 1pt 0;
  }
  ol {
    padding-left: 16pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th {
    color: #555;
    font-size: 8pt;
    font-weight: normal;
    text-align: left;
  }
  th,
  td {
    padding: 2pt 10pt 2pt 0;
    border-bottom: 0.5pt solid #ccc;
    vertical-align: top;
  }
  tr,
  section {
    break-inside: avoid;
  }
  .remark {
    color: #555;
    font-size: 8pt;
  }
  .note {
    font-style: italic;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  .scale {
    columns: 2;
    column-gap: 24pt;
  }
  svg {
    width: 100%;
    font-size: 10px;
    fill: #555;
  }
  path {
    fill: none;
  }
  circle {
    fill: #0063c8;
  }
  .grid {
    stroke: #ddd;
  }
  .event {
    stroke: #555;
    stroke-dasharray: 3 3;
  }
  .line {
    stroke: #0063c8;
    stroke-width: 2;
    stroke-linejoin: round;
  }
</style>`;

/** A page that stands alone: it runs no script and loads nothing. */
export function summaryDocument(page: SummaryPage): string {
  const { name } = page.dog;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${t('summary.documentTitle', { name })}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${name}</h1>
        <p class="remark">
          ${t('summary.source', { days: formatSpan(page.summary.range), app: t('common.appName') })}
        </p>
        ${summarySections(page)}
      </body>
    </html>`.source;
}
