/** What every page of a report shares. The colours are variables that theme.ts declares. */
export const PAGE_STYLES = `
:root { --rule: #e3e5e9; --ground: #f5f6f8; --gutter: clamp(16px, 4vw, 40px); color-scheme: light; }
* { box-sizing: border-box; }
[hidden] { display: none !important; }
html { -webkit-text-size-adjust: 100%; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body {
  margin: 0; background: var(--ground); color: var(--text); overflow-wrap: break-word;
  font: 16px/1.5 Project, system-ui, -apple-system, "Segoe UI", Roboto, "Helvetica Neue", Arial, sans-serif;
}
h1, h2, h3, h4, p, figure, dl, dd { margin: 0; }
h2 { font-size: clamp(19px, 2.4vw, 23px); line-height: 1.3; letter-spacing: -0.01em; }
h3 { margin-top: 28px; font-size: 16px; line-height: 1.35; }
a { color: var(--link); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.within { max-width: 1240px; margin-inline: auto; padding-inline: var(--gutter); }
.muted, .note { color: var(--muted); }
.note { margin-top: 12px; font-size: 13px; }
.eyebrow { font-size: 12px; font-weight: 700; letter-spacing: 0.09em; text-transform: uppercase; }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }

.masthead { background: var(--masthead); color: var(--on-masthead); font-size: 13px; }
.masthead .within { display: flex; align-items: center; justify-content: space-between; gap: 16px; min-height: 68px; }
.masthead img { display: block; max-width: 55%; max-height: 40px; }
.masthead a { color: inherit; padding-block: 14px; }
.cover { background: var(--fill); color: var(--on-fill); padding-block: clamp(28px, 6vw, 64px) clamp(24px, 4vw, 40px); }
.cover h1 { margin-top: 8px; max-width: 26ch; font-size: clamp(28px, 5vw, 48px); line-height: 1.12; letter-spacing: -0.02em; }
.cover dl { display: flex; flex-wrap: wrap; gap: 16px clamp(24px, 5vw, 56px); margin-top: clamp(24px, 4vw, 44px); padding-top: 20px; border-top: 1px solid color-mix(in srgb, currentColor 35%, transparent); }
.cover dt { font-size: 13px; }
.cover dd { font-size: clamp(17px, 2.4vw, 24px); font-weight: 700; line-height: 1.3; }
.cover.compact { padding-block: 24px; }
.cover.compact h1 { max-width: none; font-size: clamp(22px, 4vw, 32px); }
.cover.compact dl { margin-top: 16px; padding-top: 14px; }
.cover.compact dd { font-size: 16px; }
main.within { padding-block: clamp(16px, 3vw, 32px) 64px; }
.card { margin-bottom: 20px; padding: clamp(16px, 3.4vw, 36px); background: #fff; border: 1px solid var(--rule); border-radius: 10px; }
.simulated { position: sticky; top: 0; z-index: 5; padding: 7px 16px; background: var(--warning-fill); color: var(--warning); font-size: 13px; text-align: center; }
.pill { display: inline-block; padding: 2px 9px; border-radius: 99px; background: var(--neutral-fill); color: var(--neutral); font-size: 12px; font-weight: 600; }
${["success", "warning", "danger", "info"].map((tone) => `.pill.${tone} { background: var(--${tone}-fill); color: var(--${tone}); }`).join("\n")}

.tiles { display: grid; grid-template-columns: repeat(auto-fill, minmax(128px, 1fr)); gap: 16px 20px; margin-top: 22px; }
.tiles > div { padding-top: 8px; border-top: 2px solid var(--accent); }
.tiles dt, .tiles small { display: block; color: var(--muted); font-size: 13px; font-weight: 400; letter-spacing: 0; }
.tiles dd { font-size: 30px; font-weight: 700; line-height: 1.25; letter-spacing: -0.02em; }

.scrolls { position: relative; margin-top: 16px; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-size: 14px; line-height: 1.35; font-variant-numeric: tabular-nums; }
th, td { padding: 8px; border-bottom: 1px solid var(--rule); font-weight: 400; text-align: start; }
tr > :first-child { padding-inline-start: 0; }
thead th, thead td { border-bottom-color: var(--control); color: var(--muted); font-size: 12px; font-weight: 600; vertical-align: bottom; }
.number { text-align: end; }
td.number { white-space: nowrap; }
input[type="search"], button { min-height: 44px; padding: 0 14px; border: 1px solid var(--control); border-radius: 8px; background: #fff; color: inherit; font: inherit; }
input[type="search"] { width: 100%; max-width: 380px; }
button { color: var(--link); font-size: 14px; font-weight: 600; cursor: pointer; }
button:hover, button:active { background: var(--tint); }
summary { padding-block: 12px; color: var(--link); font-size: 14px; font-weight: 600; cursor: pointer; }

.chart { margin-top: 16px; container-type: inline-size; }
.chart svg { display: block; width: 100%; height: auto; overflow: visible; }
.chart .wide { display: none; }
@container (min-width: 500px) { .chart .wide { display: block; } .chart .narrow { display: none; } }

@media screen and (max-width: 600px) {
  .card { margin-inline: calc(-1 * var(--gutter)); margin-bottom: 12px; padding-block: 24px; border-inline: 0; border-radius: 0; }
}
@page { margin: 16mm 14mm; @bottom-right { content: counter(page) " / " counter(pages); color: #555; font: 8pt sans-serif; } }
@media print {
  body { background: none; font-size: 14px; }
  h2 { font-size: 18px; }
  h2, h3, h4, thead { break-after: avoid; }
  tr, figure, .chart, .tiles { break-inside: avoid; }
  table { font-size: 12px; }
  th, td { padding-block: 5px; }
  main.within { padding: 0; }
  .card { margin: 0; padding: 24px 0; border: 0; border-radius: 0; }
  .scrolls { overflow: visible; }
  .simulated { position: static; }
  input, button, .screen-only, details:not([open]) { display: none !important; }
}
`;
