import { colors } from '../../theme';

/**
 * The body is as wide as US Letter in CSS pixels: Android prints it at that size, and WebKit scales
 * it to the paper. A page is shorter than the paper's 1056 px, so rounding adds no blank page.
 */
const PAGE_STYLES = `
  @page { size: letter; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact;
    print-color-adjust: exact; }
  body { width: 816px; color: ${colors.text}; overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    font: 14px/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  .page { position: relative; height: 1040px; padding: 40px 40px 0; overflow: hidden;
    page-break-inside: avoid; }
  .page + .page { page-break-before: always; }
  .content { display: flex; flex-direction: column; gap: 16px; height: 946px; overflow: hidden; }
  .content > * { flex-shrink: 0; }
  footer { position: absolute; left: 40px; right: 40px; bottom: 24px; display: flex;
    justify-content: space-between; }
  footer, small { font-size: 11px; color: ${colors.secondaryText}; }
  small, strong, svg { display: block; }
  h2 { margin-bottom: 10px; font-size: 11px; letter-spacing: 1px; text-transform: uppercase;
    color: var(--accent); }
  .row { display: flex; gap: 12px; }
  .row > * { flex: 1; min-width: 0; }
  .grid { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
  .panel { padding: 12px 16px; border: 1px solid ${colors.border}; border-radius: 8px; }
  .metric strong { font-size: 21px; color: var(--accent); white-space: nowrap; }
`;

const CARD_STYLES = `
  .card { position: relative; display: flex; flex-direction: column;
    justify-content: space-between; gap: 12px; flex-grow: 1; max-height: 480px; padding: 24px;
    border-radius: 12px; overflow: hidden; color: var(--card-text);
    background: linear-gradient(45deg, var(--card-shade), var(--card-fill)); }
  .stripes { position: absolute; top: 0; right: 0; max-height: 100%; }
  .team-line { display: flex; align-items: center; gap: 14px; margin-right: 130px; }
  .team-line strong { font-size: 15px; letter-spacing: 1px; text-transform: uppercase; }
  .logo { flex: none; width: 56px; height: 56px; border-radius: 8px; background: var(--card-tile);
    font-size: 22px; font-weight: 700; line-height: 56px; text-align: center; }
  .identity { display: flex; align-items: center; gap: 24px; margin-right: 70px; }
  .identity p { font-size: 16px; }
  h1 { font-size: 38px; font-weight: 900; line-height: 1.1; }
  .monogram { font-size: 180px; font-weight: 900; line-height: 1; letter-spacing: -4px; }
  .ovr { flex: none; font-size: 20px; font-weight: 700; white-space: nowrap; }
  .ovr b { font-size: 112px; font-weight: 900; line-height: 96px; letter-spacing: -3px; }
  .rating { padding: 8px; border-radius: 8px; background: var(--card-tile); text-align: center;
    font-size: 13px; }
  .rating strong { font-size: 28px; line-height: 32px; }
`;

const SECTION_STYLES = `
  .trend { flex: 2; stroke-linejoin: round; }
  .trend text { font-size: 11px; fill: ${colors.secondaryText}; }
  .badge { display: flex; align-items: center; gap: 10px; margin-top: 8px; }
  .badge svg { flex: none; }
  .badge > b { margin-left: auto; font-size: 20px; }
  .note { display: flex; flex-direction: column; justify-content: space-between; gap: 6px;
    padding: 10px 14px; border-radius: 8px; background: ${colors.divider}; }
  .note:last-child:nth-child(odd) { grid-column: span 2; }
  .note p { max-height: 84px; overflow: hidden; font-size: 15px; }
  .note .long { max-height: 96px; font-size: 12px; line-height: 16px; }
  .thanks { display: grid; align-content: center; flex-grow: 1; padding: 24px; text-align: center;
    font-size: 16px; }
  .thanks strong { margin-bottom: 6px; font-size: 26px; color: var(--accent); }
  .share { display: flex; justify-content: space-between; margin: 8px 0 4px; font-size: 13px; }
  .bar { height: 8px; border-radius: 4px; background: ${colors.divider}; }
  .leader { padding: 8px; font-size: 12px; text-align: center; }
  .leader strong { font-size: 20px; color: var(--accent); }
  .roster { column-gap: 12px; }
  .roster p { break-inside: avoid; }
`;

/** The logo is a background image, so that its data occurs once for any number of pages. */
export function buildHandoutStyles(logoUrl: string | null): string {
  const logoStyles =
    logoUrl === null
      ? ''
      : `.logo { background: url("${logoUrl}") center / contain no-repeat; }
         .logo span { display: none; }`;
  return PAGE_STYLES + CARD_STYLES + SECTION_STYLES + logoStyles;
}
