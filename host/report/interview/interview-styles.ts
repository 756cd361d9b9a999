const LAYOUT = `
.interview > div, .cover dl > div { min-width: 0; }
.interview .card { padding: 20px clamp(16px, 4vw, 28px) 24px; }
.interview h2 { font-size: 18px; }
.card > * + *, article > * + * { margin-top: 10px; }
.remark { color: var(--muted); font-size: 14px; }
.typed { white-space: pre-wrap; }
.given, .remark, .absent, .marked-text, .history p, figcaption { unicode-bidi: plaintext; }
#flags { background: var(--warning-fill); border-color: transparent; }
#flags :is(h2, a) { color: var(--warning); }
#flags p { font-size: 14px; }
.facts { display: grid; grid-template-columns: fit-content(45%) 1fr; gap: 6px 16px; font-size: 14px; }
.facts dt { color: var(--muted); }
.facts > * { overflow-wrap: anywhere; }
.history { margin-bottom: 0; padding: 0; list-style: none; font-size: 14px; }
.history li { position: relative; margin-inline-start: 4px; padding: 0 0 10px 16px; border-left: 1px solid var(--rule); }
.history li::before { content: ""; position: absolute; top: 6px; left: -5px; width: 9px; height: 9px; border-radius: 50%; background: var(--accent); }
.history .muted { white-space: nowrap; }
.command { display: grid; grid-template-columns: 1fr auto; align-items: center; gap: 6px; margin-top: 16px; }
.command h3 { margin: 0; }
.command button { min-width: 84px; }
.command :is(label, code) { grid-column: 1 / -1; font-size: 13px; }
.command label { color: var(--muted); }
.command input { display: block; width: 100%; min-height: 44px; margin-top: 2px; padding-inline: 12px; border: 1px solid var(--control); border-radius: 8px; color: var(--text); font: inherit; font-size: 16px; }
.command code { padding: 10px 12px; border-radius: 8px; background: var(--ground); white-space: pre-wrap; overflow-wrap: anywhere; user-select: all; }
.onward { display: block; padding-block: 12px; font-weight: 600; }
@media screen and (min-width: 960px) {
  .interview { display: grid; grid-template: auto 1fr / minmax(0, 1fr) 380px; gap: 0 20px; }
  .interview > :nth-child(2) { grid-area: 1 / 1 / 3; }
}
@media screen and (min-width: 960px) and (min-height: 760px) { #decide { position: sticky; top: 20px; } }
`;

const AUDIT = `
audio { display: block; width: 100%; max-width: 520px; height: 48px; }
figcaption { color: var(--muted); font-size: 13px; }
.recording { min-height: 68px; }
audio.docked { position: fixed; z-index: 3; inset: auto 12px 12px; width: calc(100% - 24px); margin-inline: auto; border-radius: 24px; box-shadow: 0 2px 16px #0006; }
.chapters { margin-bottom: 0; padding: 0; columns: 280px; list-style: none; font-size: 14px; }
.chapters li { display: flex; align-items: center; gap: 12px; padding-block: 3px; break-inside: avoid; }
.chapters a { padding-block: 10px; }
.jump { position: relative; flex: none; border-radius: 99px; font-variant-numeric: tabular-nums; direction: ltr; }
.jump::before { content: ""; display: inline-block; width: 9px; height: 10px; margin-right: 8px; background: currentColor; clip-path: polygon(0 0, 100% 50%, 0 100%); }
`;

const ANSWERS = `
.asked { --pen: var(--fill); --on-pen: var(--on-fill); --wash: color-mix(in srgb, var(--accent) 25%, transparent); scroll-margin-top: 16px; }
.asked:target { outline: 2px solid var(--accent); }
.interview .asked { padding-top: 10px; }
.asked header { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; min-height: 40px; margin-bottom: 14px; padding-bottom: 8px; border-bottom: 1px solid var(--rule); }
.asked h2 { flex: 1 1 30%; min-width: 0; color: var(--link); font-size: 12px; letter-spacing: 0.09em; text-transform: uppercase; }
.asked[dir="rtl"] h2 { letter-spacing: 0; }
.asked :not(header) + article { margin-top: 20px; padding-top: 18px; border-top: 1px solid var(--rule); }
.asked h3 { margin-top: 2px; font-size: 17px; font-weight: 600; }
.asked h3:has(b) { font-weight: 400; }
.tags { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; color: var(--muted); font-size: 12px; }
.given { font-size: 17px; }
.given .typed { display: inline-block; max-width: 100%; padding: 6px 12px; border-radius: 8px; background: var(--selected); }
.absent { width: fit-content; padding: 6px 12px; border: 1px dashed var(--control); border-radius: 8px; color: var(--muted); }

.choices, .pins { margin-bottom: 0; padding: 0; list-style: none; font-size: 15px; }
.choices li, .pins li { display: flex; align-items: center; gap: 10px; padding-block: 4px; }
.choices li { margin-top: 2px; padding-inline: 10px; border-radius: 8px; color: var(--muted); }
.choices li:has(.on) { background: var(--selected); color: inherit; font-weight: 600; }
.asked li > :is(bdi, q) { min-width: 0; }
.radio, .box { display: inline-block; flex: none; width: 16px; height: 16px; border: 1.5px solid var(--control); border-radius: 4px; vertical-align: middle; }
.radio { border-radius: 50%; }
.on { border-color: var(--accent); background: var(--accent); box-shadow: inset 0 0 0 2px #fff; }
.thumbnail { flex: none; width: 44px; height: 44px; margin-inline-end: 8px; border-radius: 6px; object-fit: contain; vertical-align: middle; }
li > .thumbnail { margin: 0; }
.answers tr > :not(:first-child) { text-align: center; }
.answers thead .thumbnail { display: block; margin: 0 auto 4px; }
.answers td:has(.on) { background: var(--selected); }
.answers.cards { min-width: 300px; table-layout: fixed; }
${[2, 3, 4, 5, 6, 7].map((column) => `.cards:has(th:nth-child(${column}) .on) tr > :nth-child(${column})`).join()} { background: var(--selected); color: inherit; font-weight: 600; }
.sets { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 0 28px; }
.sets :is(th, td):not(:first-child) { width: 22%; }

.scale, .slider { max-width: 520px; }
.points { display: flex; gap: 3px; }
.points > * { flex: 1; padding-block: 6px; border-radius: 6px; background: var(--ground); color: var(--muted); font-size: 14px; text-align: center; }
.points b { background: var(--fill); color: var(--on-fill); }
.ends { display: flex; justify-content: space-between; gap: 16px; margin-top: 4px; color: var(--muted); font-size: 12px; }
.ends > :last-child:not(:first-child) { text-align: end; }
.track { position: relative; display: block; height: 4px; margin: 12px 7px; border-radius: 2px; background: var(--rule); }
.track::before, .track::after { content: ""; position: absolute; border-radius: 7px; background: var(--accent); }
.track::before { width: var(--at); height: 100%; }
.track::after { top: -5px; inset-inline-start: calc(var(--at) - 7px); width: 14px; height: 14px; }
.amounts { display: grid; grid-template-columns: fit-content(45%) 1fr auto; align-items: center; gap: 4px 14px; font-size: 15px; }
.amounts > span:not(.track) { display: flex; align-items: center; }
.amounts b { text-align: end; }
.amounts .ends { grid-column: 2; }

.photos { display: flex; flex-wrap: wrap; gap: 10px; }
.stimulus, .photos img, video { display: block; max-width: 100%; max-height: 380px; border-radius: 6px; }
.photos img { max-height: 220px; }
.photos img, video { outline: 1px solid var(--rule); }
.beside { display: flex; flex-wrap: wrap; align-items: start; gap: 12px 24px; }
.beside > * { flex: 1 1 200px; min-width: 0; margin: 0; }
.beside > :first-child { flex: 0 1 auto; max-width: min(100%, 440px); }
.beside > :first-child:has(audio, .blank) { width: 400px; }
.beside > div > * + :is(p, div) { margin-top: 8px; }
.board { position: relative; width: fit-content; max-width: 100%; direction: ltr; }
.board.blank { width: 100%; aspect-ratio: 1; border-radius: 6px; background-color: var(--ground); }
.spot, .area, .cover-tile { position: absolute; }
.area { border: 2px solid var(--pen); background: var(--wash); }
.cover-tile { background: #ffffffd9; outline: 1px solid var(--rule); }
.pin { display: grid; flex: none; place-items: center; width: 24px; height: 24px; border-radius: 50%; background: var(--pen); color: var(--on-pen); font-size: 12px; }
.board .pin { translate: -50% -50%; outline: 2px solid #fff; }
.axes { display: grid; grid-template-columns: auto minmax(0, 1fr) auto; grid-template-areas: ". top ." "left board right" ". bottom ."; gap: 6px; color: var(--muted); font-size: 12px; text-align: center; direction: ltr; }
.axes > :nth-child(1) { grid-area: top; }
.axes > :nth-child(2) { grid-area: left; writing-mode: vertical-rl; rotate: 180deg; }
.axes > :nth-child(3) { grid-area: right; writing-mode: vertical-rl; }
.axes > :nth-child(4) { grid-area: bottom; }
.axes > div:last-child { grid-area: board; margin: 0; }
.axes .blank { background: linear-gradient(var(--control) 0 0) center / 1px 100% no-repeat, linear-gradient(var(--control) 0 0) center / 100% 1px no-repeat var(--ground); }
.marked-text { padding: 12px 16px; border-radius: 8px; background: var(--ground); line-height: 1.7; }
mark { padding: 1px 3px; border-bottom: 2px solid var(--pen); background: var(--wash); color: inherit; }
.rating-curve svg { display: block; width: 100%; height: 110px; overflow: visible; background: var(--ground); }
.rating-curve polyline { fill: none; stroke: var(--accent); stroke-width: 2; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
@media screen and (max-width: 600px) {
  .answers :is(th, td) { padding-inline: 4px; }
  .answers th .thumbnail { display: block; }
  .answers td .thumbnail { display: block; margin-inline: auto; }
}
`;

const PRINT = `
@media print {
  .interview .card { padding: 14px 0; border-bottom: 1px solid var(--rule); }
  #flags { margin-top: 14px; padding-inline: 14px; }
  #decide, audio, .beside > :has(audio) { display: none; }
  article, #history, #details { break-inside: avoid; }
  .asked header { break-after: avoid; }
  .recording { min-height: 0; }
  button.jump { display: inline-block !important; min-height: 0; padding: 0; border: 0; }
  .chapters a { padding: 0; }
}
`;

export const INTERVIEW_STYLES = LAYOUT + AUDIT + ANSWERS + PRINT;
