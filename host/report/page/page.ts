import { writeFile } from "node:fs/promises";
import path from "node:path";

import { html, raw, type Html } from "./html";
import { dataUri } from "./shrink-picture";
import type { ReportTheme } from "./theme";

const STYLES_FILE = "report.css";
const LOGO_FILE = "logo.webp";

export const SIMULATED_NOTE = "Random answers. Nobody was interviewed.";
/** Only some browsers print a page's margin boxes, so there is a watermark too. */
const SIMULATED_ON_PAPER = `
@page { @top-center { content: "SIMULATED. ${SIMULATED_NOTE}"; color: #92400e; font: bold 9pt sans-serif; } }
@media print {
  .simulated { display: none; }
  body::after { content: "SIMULATED"; position: fixed; inset: 42% 0 auto; rotate: -30deg; color: #92400e12; font: bold 72pt sans-serif; text-align: center; }
}`;

/** The browser itself refuses any request that would leave the disk. */
const POLICY = "default-src 'self' file: data: blob: 'unsafe-inline'; connect-src 'none'";

interface Page {
  readonly theme: ReportTheme;
  readonly title: string;
  /** The small line above the title, such as "Results". */
  readonly kind: string;
  /** Pairs of a name and a value, under the title. */
  readonly facts?: readonly (readonly [string, string | Html])[];
  /** Stands opposite the logo. */
  readonly corner?: string | Html;
  readonly body: Html;
  readonly isCompact?: boolean;
  readonly isSimulated?: boolean;
  /** Never put a user's text into these two. */
  readonly css?: string;
  readonly script?: string;
  /** The way to the folder of `writeThemeFiles`, such as "../". Without it the page holds all itself. */
  readonly themeFolder?: string;
}

/** For many pages that share one theme. `css` is added to the shared styles. */
export async function writeThemeFiles(theme: ReportTheme, folder: string, css = ""): Promise<void> {
  await writeFile(path.join(folder, STYLES_FILE), theme.css + css);
  if (theme.logo) await writeFile(path.join(folder, LOGO_FILE), theme.logo.bytes);
}

export function renderPage(page: Page): string {
  const { theme, title, kind, facts = [], themeFolder, isSimulated } = page;
  const isLinked = themeFolder !== undefined;
  const logo = theme.logo && (isLinked ? themeFolder + LOGO_FILE : dataUri(theme.logo));
  const css = [isLinked ? "" : theme.css, page.css, isSimulated ? SIMULATED_ON_PAPER : ""].join("");
  const factList = facts.map(
    ([name, value]) =>
      html`<div>
        <dt>${name}</dt>
        <dd>${value}</dd>
      </div>`,
  );

  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${isSimulated && "Simulated: "}${title} – ${kind}</title>
          <link rel="icon" href="data:," />
          ${isLinked && html`<link rel="stylesheet" href="${themeFolder + STYLES_FILE}" />`}
          ${css && raw(`<style>${css}</style>`)}
        </head>
        <body>
          ${isSimulated && html`<aside class="simulated" aria-label="Simulated"><b>Simulated.</b> ${SIMULATED_NOTE}</aside>`}
          <header>
            <div class="masthead">
              <div class="within">
                ${logo && html`<img src="${logo}" alt="Logo" />`}<span>${page.corner}</span>
              </div>
            </div>
            <div class="cover ${page.isCompact && "compact"}">
              <div class="within">
                <p class="eyebrow">${kind}</p>
                <h1><bdi>${title}</bdi></h1>
                ${facts.length > 0 && html`<dl>${factList}</dl>`}
              </div>
            </div>
          </header>
          <main class="within">${page.body}</main>
          ${page.script && raw(`<script>${page.script}</script>`)}
        </body>
      </html>`,
  );
}
