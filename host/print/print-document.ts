import { Document, Footer, Header, Packer, PageNumber, TextRun } from "docx";
import { readFile } from "node:fs/promises";

import type { ValidFile } from "../questionnaire/check-file";
import { findLocalFiles } from "../questionnaire/local-files";
import { createDesign } from "./design";
import { createPictures } from "./pictures";
import { printOverview, printSignOff, printVariables } from "./print-overview";
import { printParts } from "./print-parts";
import { printAside } from "./print-texts";
import { createPrinting } from "./printing";

const MARGIN = { top: 1_500, bottom: 1_200, left: 1_133, right: 1_133 };

/** The questionnaire as the bytes of a Word document. The client's font travels inside it. */
export async function printDocument(
  { project, folder }: ValidFile,
  language: string,
  today: string,
): Promise<Buffer> {
  const { theme = {}, title } = project;
  const { files } = await findLocalFiles(project, folder);
  const fontFile = files.find(
    ({ ref, contentType }) => ref === theme.fontUrl && contentType === "font/ttf",
  );
  const font = theme.fontFamily || (fontFile ? "Client font" : "Calibri");
  const design = createDesign(theme, language, font);
  const layout = { ...createPrinting(project, language), design, picture: createPictures(files) };
  const logo = theme.logoUrl && layout.picture(theme.logoUrl, 180, 36);
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, " / ", PageNumber.TOTAL_PAGES] });
  // A logo is drawn for the project's own background, and a white one would vanish on paper.
  const shading = theme.backgroundColor ? { fill: design.background } : undefined;

  const document = new Document({
    title,
    creator: "Fieldlark",
    styles: design.styles,
    fonts: fontFile ? [{ name: font, data: await readFile(fontFile.location) }] : [],
    sections: [
      {
        properties: { page: { margin: MARGIN } },
        headers: {
          default: new Header({ children: logo ? [design.paragraph([logo], { shading })] : [] }),
        },
        footers: {
          default: new Footer({
            children: [
              design.paragraph([...design.runs(`${title} · `), pageNumber], { style: "Facts" }),
            ],
          }),
        },
        children: [
          ...printOverview(layout, today),
          ...printParts(layout, layout.questionnaire.outline.parts),
          ...printAside(layout, "closing", project.closingText, false),
          ...printVariables(layout),
          ...printSignOff(layout),
        ],
      },
    ],
  });
  return Packer.toBuffer(document);
}
