import { lightColors as colors } from '@/styles/colors';

import { renderHtml } from './renderHtml';

export const STATEMENT_STYLES = renderHtml`<style>
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: ${colors.text}; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  header div:last-child { max-width: 55%; text-align: right; }
  h1 { margin: 0; font-size: 18pt; color: ${colors.primary}; }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; break-after: avoid; }
  p { margin: 2pt 0; }
  strong { font-size: 12pt; }
  .muted, th, dt { color: ${colors.muted}; }
  dl { display: flex; gap: 24pt; margin: 10pt 0 4pt; }
  dd { margin: 0; font-size: 13pt; font-weight: 700; white-space: nowrap; }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 12pt 3pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; white-space: nowrap; }
  th:last-child, td:last-child { width: 100%; padding-right: 0; white-space: normal; }
  .days :is(th, td):nth-child(n + 4):not(:last-child) { text-align: right; }
  .total td { border-top: 1pt solid ${colors.text}; border-bottom: 0; font-weight: 700; }
  footer { margin-top: 14pt; }
</style>`;
