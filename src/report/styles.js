import { lightColors as colors } from '../theme/colors';
import { BAND_OPACITY, DOT_OPACITY, LINE_WIDTH } from '../utils/chartLayout';

// A page is slightly shorter than A4's 297 mm, so that rounding in a phone's
// print engine cannot add a blank one. Line limits bound the height of each row.
export const REPORT_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.onSurface};
  font: 12px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
p, small, th, figcaption span { color: ${colors.onSurfaceVariant}; }
small { font-size: 11px; font-weight: 400; }
b { font-weight: 600; }
.hairline { color: ${colors.hairline}; }
.crown { color: ${colors.crown}; }
.temples { color: ${colors.temples}; }

.page { position: relative; overflow: hidden; width: 210mm; height: 292mm; padding: 38px 46px 0; }
.page + .page { page-break-before: always; }
header, footer, h2, h3, figcaption { display: flex; align-items: baseline; justify-content: space-between; }
header { align-items: center; padding-bottom: 10px; border-bottom: 2px solid ${colors.primary}; }
h1 { color: ${colors.primary}; font-size: 24px; line-height: 30px; }
h2 { margin: 16px 0 4px; font-size: 15px; line-height: 20px; }
h3 { margin-bottom: 6px; font-size: 14px; line-height: 18px; }
h3 small { color: ${colors.onSurface}; font-size: 12px; }
h4, th { font-size: 10px; font-weight: 600; letter-spacing: 0.6px; text-align: left; text-transform: uppercase; }
.brand { display: flex; align-items: center; gap: 6px; color: ${colors.primary}; font-size: 18px; font-weight: 700; }
.brand svg { width: 30px; fill: none; stroke: currentColor; stroke-width: 7; stroke-linecap: round; }
footer { position: absolute; right: 46px; bottom: 12px; left: 46px; gap: 32px; font-size: 10px; line-height: 13px; }
footer b { white-space: nowrap; }

.answer { margin: 14px 0; padding: 10px 16px 12px; border-radius: 12px; background: ${colors.primaryContainer}; }
.answer h4 { color: ${colors.primary}; }
.answer h2 { margin: 0; font-size: 18px; line-height: 24px; }
.zones { display: flex; gap: 36px; }
.zone { flex: 1; }
.photo { display: block; width: 100%; height: 242px; border-radius: 10px; background: ${colors.background}; object-fit: cover; }
.imported { object-fit: contain; }
.placeholder { display: flex; align-items: center; justify-content: center; color: ${colors.onSurfaceVariant}; }
figure + figure { margin-top: 8px; }
figcaption { padding: 4px 2px 0; font-size: 11px; }

.legend { display: flex; gap: 14px; }
.chart { display: block; }
.chart text { fill: ${colors.onSurfaceVariant}; font-size: 11px; }
.chart circle { fill: ${colors.outlineVariant}; }
.chart .score { fill: currentColor; font-weight: 700; }
.grid { stroke: ${colors.outlineVariant}; }
.marker { stroke: ${colors.outline}; stroke-dasharray: 3 3; }
.marker-key { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 18px; font-size: 11px; line-height: 15px; }
.marker-key p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.marker-key b { margin-right: 2px; color: ${colors.onSurface}; }
.band { fill: currentColor; fill-opacity: ${BAND_OPACITY}; }
.line { fill: none; stroke: currentColor; stroke-width: ${LINE_WIDTH}; stroke-linecap: round; }
.dots { fill: currentColor; fill-opacity: ${DOT_OPACITY}; }
.excluded-dots { fill: none; stroke: currentColor; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { padding: 2px 0; }
td, .empty, .method { padding: 6px 10px 6px 0; border-top: 1px solid ${colors.outlineVariant}; vertical-align: top; }
td b, td p { display: -webkit-box; overflow: hidden; overflow-wrap: anywhere; -webkit-box-orient: vertical; }
td b { -webkit-line-clamp: 1; }
td p { font-size: 11px; line-height: 14px; -webkit-line-clamp: 2; }
td .note { color: ${colors.onSurface}; -webkit-line-clamp: 3; }
.name { width: 44%; }
.dates { width: 30%; }
.note-date { width: 96px; }
.method { font-size: 10px; line-height: 13px; }
.method p + p { margin-top: 4px; }
.method b { color: ${colors.onSurface}; }
`;
