export const RESULTS_STYLES = `
.sections { min-width: 0; }
.tiles { grid-template-columns: repeat(auto-fill, minmax(min(176px, 40%), 1fr)); }
.card { scroll-margin-top: 44px; }
.card > header { display: flex; justify-content: space-between; gap: 20px; break-inside: avoid; break-after: avoid; }
.card > header > div { min-width: 0; }
.card > header .eyebrow { margin-bottom: 4px; color: var(--link); text-transform: none; }
.card > header .thumbnail { width: clamp(64px, 12vw, 100px); height: clamp(64px, 12vw, 100px); }
.base { margin-top: 6px; color: var(--muted); font-size: 13px; }
.subtitle { margin-top: 24px; font-weight: 700; break-after: avoid; }
.subtitle + .scrolls { margin-top: 0; }
.split { margin-top: 28px; }
.split h3 { margin: 0; padding: 8px 12px; background: var(--ground); border-radius: 6px; font-size: 14px; }
.split h3 .muted { margin-inline-start: 6px; font-weight: 400; }
.gap { display: flex; flex-wrap: wrap; gap: 0 14px; margin-top: 10px; color: var(--muted); font-size: 13px; }
details > summary { width: fit-content; }
details > .scrolls:first-of-type { margin-top: 0; }

.contents { margin-bottom: 12px; font-size: 13px; }
.contents ol { margin: 0; padding: 0; list-style: none; }
.contents a { display: block; padding: 12px 8px; overflow: hidden; border-radius: 6px; color: var(--muted); text-decoration: none; text-overflow: ellipsis; white-space: nowrap; }
.contents a:hover { background: var(--selected); }
.contents b { color: var(--text); }
@media screen and (min-width: 1000px) {
  main.within { display: grid; grid-template-columns: 240px minmax(0, 1fr); column-gap: 28px; align-items: start; }
  .contents { position: sticky; top: 40px; max-height: calc(100vh - 56px); overflow-y: auto; }
  .contents summary { padding: 6px 8px; }
  .contents a { padding-block: 5px; }
}

.thumbnail { flex: none; width: 40px; height: 32px; }
thead .thumbnail { display: block; width: 64px; height: 44px; margin-bottom: 4px; }
.pictured { display: flex; align-items: center; gap: 10px; }
.pictured bdi { min-width: 0; }
.swatch { display: inline-block; width: 11px; height: 11px; margin-inline-end: 6px; border-radius: 3px; }
.legend { display: flex; flex-wrap: wrap; gap: 2px 16px; margin-top: 16px; font-size: 13px; }

.bars thead td { width: 34%; }
.bars .number { width: 1%; font-size: 13px; }
.bars thead .number { min-width: 52px; font-size: 12px; }
.bars thead small { display: block; font-size: 12px; font-weight: 400; }
.heading th { padding-top: 16px; font-weight: 700; }
.heading { break-after: avoid; }
.bar { display: grid; grid-template-columns: minmax(3em, max-content) minmax(36px, 1fr); gap: 0 10px; align-items: center; }
.bar:has(small) { grid-template-columns: minmax(5em, max-content) minmax(36px, 1fr); }
.bar b { white-space: nowrap; }
.bar svg { grid-area: 1 / 2 / span 2; width: 100%; height: 18px; border-radius: 3px; background: var(--ground); fill: var(--accent); }
.bar .fitted { background: none; }
.bar rect + rect { fill: color-mix(in srgb, var(--accent) 38%, #fff); }
.bar line { stroke: var(--accent); stroke-width: 2; }
.bar small { color: var(--muted); font-size: 11px; }
.bar sup, .several thead small b { padding: 0 4px; border-radius: 3px; background: var(--selected); color: var(--link); font-size: 11px; font-weight: 700; vertical-align: 1px; }
.apart .bar svg { fill: #9aa1ab; }
.several { table-layout: fixed; }
.several thead td { width: 30%; }
.several thead th > bdi { color: var(--text); }
.several td:has(.bar) { vertical-align: top; }
.several .bar { display: block; }
.several .bar b { white-space: normal; }
.several:has(small b) thead small { min-height: 17px; }
.several .bar svg { display: block; height: 8px; margin-top: 3px; border-radius: 2px; }
.shaded td, .shaded thead th { text-align: center; }
.shaded tbody td[style] { width: 12%; border: 2px solid #fff; font-weight: 600; }
.shaded tbody th { min-width: 120px; }
.shaded .number { text-align: end; }
.spark { display: flex; align-items: end; gap: 1px; width: 96px; height: 26px; border-bottom: 1px solid var(--control); }
.spark i { flex: 1; background: var(--accent); opacity: 0.55; }
.roomy { width: 124px; padding-inline-start: 20px; }

.diverging small { color: var(--muted); font-size: 11px; }
.diverging { margin-top: 8px; font-size: 14px; line-height: 1.35; }
.diverging .line { display: grid; grid-template-columns: 30% minmax(0, 1fr) auto; gap: 0 14px; align-items: center; break-inside: avoid; }
.diverging .head { align-items: end; margin-bottom: 8px; break-after: avoid; }
.diverging .legend { grid-column: 1 / -2; }
.diverging .pictured { padding-block: 4px; }
.stack { display: flex; align-items: center; align-self: stretch; padding-block: 7px; background: linear-gradient(var(--control), var(--control)) var(--middle) / 1px 100% no-repeat; }
.stack span { height: 28px; box-shadow: inset -1px 0 #fff; font-size: 12px; font-weight: 600; line-height: 28px; text-align: center; white-space: nowrap; }
.beside { display: flex; align-items: end; gap: 6px; color: var(--muted); text-align: end; }
.beside > * { width: 58px; }
.beside .key { color: var(--text); font-weight: 700; }
.head .beside { font-size: 12px; font-weight: 600; }

.panels { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(290px, 100%), 1fr)); gap: 20px; margin-top: 20px; }
figcaption { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 10px; margin-bottom: 6px; font-size: 14px; }
figcaption span { color: var(--muted); font-size: 13px; }
.overlaid { position: relative; max-width: calc(540px * var(--shape)); aspect-ratio: var(--shape); overflow: hidden; border-radius: 6px; outline: 1px solid var(--rule); outline-offset: -1px; }
figure:only-child > .overlaid:first-child { margin-inline: auto; }
.overlaid > svg { position: absolute; inset: 0; width: 100%; height: 100%; }
.passage { padding: 14px 16px; border: 1px solid var(--rule); border-radius: 6px; line-height: 1.8; }
.passage mark { margin-inline: -1px; padding: 2px; border-radius: 3px; color: inherit; }

.searchable td p { font-size: 1.07em; overflow-wrap: anywhere; }
.searchable td small { color: var(--muted); font-size: 0.86em; }
.searchable td:first-child { flex: 1; }

.method dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr)); gap: 16px 32px; margin-top: 16px; font-size: 14px; }
.method dt { font-weight: 700; }
.method dd { color: var(--muted); }

@media screen and (max-width: 600px) {
  table { font-size: 13px; }
  th, td { padding-inline: 5px; }
  .bars thead .number { min-width: 0; }
  .bar { column-gap: 4px; }
  .roomy { display: none; }
  .thumbnail { width: 28px; }
  .pictured { gap: 6px; }
  .several { table-layout: auto; }
  .several thead th { min-width: 56px; }
  :is(.several, .shaded) :is(th[scope="row"], thead td) { position: sticky; left: 0; z-index: 1; min-width: 88px; background: #fff; }
  .diverging .line { grid-template-columns: minmax(0, 1fr) auto; column-gap: 4px; }
  .tiles dd { font-size: 26px; }
  .diverging .pictured { grid-column: 1 / -1; padding-block: 8px 0; }
  .stack span { font-size: 10px; }
  .beside > * { width: 44px; }
}
@media print {
  .card { border-bottom: 1px solid var(--rule); }
  .card:not(:has(.split)), .split { break-inside: avoid; }
  .tiles { grid-template-columns: repeat(4, 1fr); }
  .tiles :is(dt, small) { font-size: 11px; }
  .card:first-child { break-inside: auto; }
  .overlaid { max-width: calc(400px * var(--shape)); }
  .diverging { font-size: 12px; }
}
`;
