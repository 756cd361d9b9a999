import { countOf } from "@/utils/format";

import { html, type Html } from "../../page/html";
import { searchableTable } from "../../page/searchable";
import type { TextList } from "../text-list";
import { columnHead, numberCell } from "./cells";
import { wholeText } from "./figure-text";

const FIRST_SHOWN = 8;

const withBreaks = (text: string) =>
  text.split(/\s*\n\s*/).map((line, at) => (at > 0 ? html` <br />${line}` : line));

export function listedTexts(id: string, list: TextList, title: string): Html | false {
  const { texts, leftOut } = list.result();
  if (texts.length + leftOut === 0) return false;
  const rows = texts.map(({ text, about, count, groups }) => {
    const inGroups = [...groups]
      .sort((a, b) => b[1] - a[1])
      .map(([label, times]) => (count > 1 ? `${label}: ${wholeText(times)}` : label));
    const tags = [about, ...inGroups].filter(Boolean).join(" · ");
    const said = [
      html`<p dir="auto">${withBreaks(text)}</p>`,
      tags && html` <small>${tags}</small>`,
    ];
    return {
      cells: html`<td>${said}</td>
        ${numberCell(wholeText(count))}`,
    };
  });
  return html`${title && html`<h3>${title}</h3>`}
  ${searchableTable(`the texts of ${id}`, html`${columnHead("Text")}${columnHead("Times", "number")}`, rows, FIRST_SHOWN)}
  ${leftOut > 0 && html`<p class="note">To keep this file small, it leaves out ${countOf(leftOut, "text")}. The data set has them all.</p>`}`;
}
