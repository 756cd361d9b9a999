import { html, type Html } from "../../page/html";

const MAX_PANELS = 24;

export const swatch = (color: string | undefined) =>
  color && html`<i class="swatch" style="background:${color}"></i>`;

interface Panel {
  readonly title: string;
  readonly color?: string;
  readonly detail?: string;
  draw(): Html;
}

/** Pictures side by side, each with its caption. */
export function panels(all: readonly Panel[]): Html {
  const figures = all.slice(0, MAX_PANELS).map(({ title, color, detail, draw }) => {
    const caption = html`<figcaption>
      ${title && html`<b>${swatch(color)}<bdi>${title}</bdi></b>`} <span>${detail}</span>
    </figcaption>`;
    return html`<figure>${(title || detail) && caption}${draw()}</figure>`;
  });
  const note =
    all.length > MAX_PANELS &&
    html`<p class="note">These are the first ${MAX_PANELS} of ${all.length} pictures.</p>`;
  return html`<div class="panels">${figures}</div>
    ${note}`;
}
