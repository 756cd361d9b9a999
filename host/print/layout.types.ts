import type { Design } from "./design";
import type { createPictures } from "./pictures";
import type { Printing } from "./printing";

/** All that is needed to put a part of the questionnaire on paper. */
export interface Layout extends Printing {
  readonly design: Design;
  readonly picture: ReturnType<typeof createPictures>;
}
