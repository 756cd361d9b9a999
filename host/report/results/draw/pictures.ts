import { lookup } from "mime-types";
import pMap from "p-map";

import { entryOf } from "../../../maps";
import { html, type Html } from "../../page/html";
import { dataUri, shrinkPicture, type Picture } from "../../page/shrink-picture";
import type { ReadStimulus } from "../../page/stimuli";

const SIDES = { stimulus: 1400, thumbnail: 200, least: 16 };
const SHRINKING = 0.7;
const PICTURES_AT_ONCE = 4;
const MARKUP_BYTES = 200;

/** Each picture stands in the page once, however often it is shown. */
export function createPictures(read: ReadStimulus) {
  const used = new Map<string, { readonly id: string; side: number }>();
  const shapes = new Map<string, number | undefined>();

  function show(ref: string, side: number): Html {
    // No question may have an id of this form.
    const picture = entryOf(used, ref, () => ({ id: `__picture${used.size}__`, side }));
    picture.side = Math.max(picture.side, side);
    return html`<use href="#${picture.id}" />`;
  }

  async function fitted(ref: string, side: number, room: number): Promise<Picture | null> {
    const source = await read(ref);
    for (; side >= SIDES.least; side = Math.floor(side * SHRINKING)) {
      const picture = await shrinkPicture(source, side);
      if (!picture || dataUri(picture).length + MARKUP_BYTES <= room) return picture;
    }
    return null;
  }

  return {
    /** Must have run before `shapeOf`. */
    async measure(ref: string): Promise<void> {
      if (shapes.has(ref) || /^(video|audio)\/|mp4$/.test(lookup(ref) || "")) return;
      const picture = await shrinkPicture(await read(ref), SIDES.stimulus);
      shapes.set(ref, picture ? picture.width / picture.height : undefined);
    },
    /** Its width over its height, or undefined if it is no picture that can be read. */
    shapeOf: (ref: string) => shapes.get(ref),
    thumbnail: (ref: string | undefined) =>
      ref && html`<svg class="thumbnail" aria-hidden="true">${show(ref, SIDES.thumbnail)}</svg>`,
    stimulus: (ref: string) => html`<svg aria-hidden="true">${show(ref, SIDES.stimulus)}</svg>`,

    /** The pictures that were used, made as small as they must be to fit into `room` bytes. */
    async define(room: number) {
      const allSides = [...used.values()].reduce((sum, { side }) => sum + side, 0);
      const missing: string[] = [];
      const symbols = await pMap(
        used,
        async ([ref, { id, side }]) => {
          const picture = await fitted(ref, side, (room * side) / allSides);
          if (!picture) return void missing.push(ref);
          const { width, height } = picture;
          return `<symbol id="${id}" viewBox="0 0 ${width} ${height}"><image width="${width}" height="${height}" href="${dataUri(picture)}"/></symbol>`;
        },
        { concurrency: PICTURES_AT_ONCE },
      );
      return {
        markup: `<svg class="unseen" aria-hidden="true">${symbols.join("")}</svg>`,
        missing,
      };
    },
  };
}

export type Pictures = ReturnType<typeof createPictures>;
