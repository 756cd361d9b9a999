import { html, type Html } from "./html";

export interface Tile {
  readonly name: string;
  readonly value: string;
  readonly detail?: string;
}

/** A row of headline figures. */
export const tiles = (all: readonly Tile[]): Html =>
  html`<dl class="tiles">
    ${all.map(
      ({ name, value, detail }) =>
        html`<div>
          <dt>${name}</dt>
          <dd>${value}${detail && html`<small>${detail}</small>`}</dd>
        </div>`,
    )}
  </dl>`;

/** A table that scrolls sideways on a phone, by touch or by keyboard. */
export const scrollingTable = (name: string, content: Html, className = ""): Html =>
  html`<div class="scrolls" role="group" tabindex="0" aria-label="${name}">
    <table class="${className}">
      ${content}
    </table>
  </div>`;
