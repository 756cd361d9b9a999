import { html, type Html } from "../page/html";

export type Fact = readonly [name: string, value: string | Html | false | null | undefined];

export const card = (id: string, title: string, body: Html | readonly (Html | false)[]) =>
  html`<section class="card" id="${id}">
    <h2>${title}</h2>
    ${body}
  </section>`;

/** Leaves out the facts that have no value. */
export const factList = (facts: readonly Fact[]) =>
  html`<dl class="facts">
    ${facts.map(
      ([name, value]) =>
        value &&
        html`<dt>${name}</dt>
          <dd><bdi>${value}</bdi></dd>`,
    )}
  </dl>`;
