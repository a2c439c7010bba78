import { PAGE_MARGIN_POINTS } from "../../core/services/printer";
import { lightColors as colors } from "../../core/theme/colors";

/** No rule sets `letter-spacing`, which breaks the conjuncts of Indic scripts. */
export const RECORD_STYLES = `
@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.55 -apple-system, Roboto, system-ui, sans-serif; overflow-wrap: break-word; }
p { margin: 0 0 5pt; orphans: 2; widows: 2; }
a { color: ${colors.accent}; }
ol, ul { margin: 0 0 5pt; padding-left: 22pt; }
li { margin-bottom: 3pt; }
h1, h2, h3 { font-weight: 600; break-after: avoid; }
header h1 { margin: 4pt 0; font-size: 21pt; line-height: 1.4; }
section > h2 { margin: 18pt 0 6pt; padding-bottom: 3pt; border-bottom: 1pt solid ${colors.text}; font-size: 12pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt; }
tr { break-inside: avoid; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
th { color: ${colors.textSecondary}; font-weight: 600; }
th:first-child { width: 30%; }
footer { margin-top: 20pt; font-size: 8pt; break-inside: avoid; }
.muted, footer { color: ${colors.textSecondary}; }
.text { white-space: pre-line; }
.notice { margin-top: 10pt; padding: 8pt 12pt 3pt; border: 1pt solid ${colors.warning}; border-radius: 6pt; }
.notice.approved { border-color: ${colors.success}; }
dl { display: flex; margin: 0 0 4pt; }
dt { flex: none; width: 18%; }
dd { margin: 0; }
.minutes h1, .minutes h2, .minutes h3 { margin: 10pt 0 3pt; font-size: 11pt; }
.minutes h3 { font-size: 10pt; }
`;
