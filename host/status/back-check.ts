import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { Readable } from "node:stream";

import { countsTowardQuota, type Project } from "@/lib/engine";
import { answerAsTyped } from "@/lib/engine/correction/typed-answer";
import { questionType } from "@/lib/engine/question-types";
import { personalData } from "@/lib/engine/questionnaire/personal";

import { writeCsvFile, type CsvColumn } from "../export/formats/csv";
import { guardFormulas } from "../export/formula-guard";
import { fieldDay, type NamedInterview } from "../fieldwork/interview-facts";
import { HostError } from "../host-error";
import { entryOf } from "../maps";
import { readTable } from "../sheets/read-table";
import { writeWorkbook } from "../sheets/write-workbook";

const TO_FILL_IN = ["decision", "reason", "question", "value"];

/** A sheet may be replaced only if it is an earlier draw that nobody has filled in. */
async function requireReplaceable(file: string): Promise<void> {
  if (!existsSync(file)) return;
  const table = await readTable(file, { required: TO_FILL_IN }).catch(() => null);
  if (table?.rows.every((row) => TO_FILL_IN.every((column) => !table.cell(row, column)))) return;
  throw new HostError(`${file} exists and holds other work. Name another file with --out.`);
}

/**
 * Draws a share of each interviewer's completes. The draw depends only on the interviews' ids, and
 * includes rejected ones, so neither running it again nor acting on it changes it.
 */
export function createBackCheck(project: Project, percent: number, { personal = false } = {}) {
  const contactIds = project.pages
    .flatMap(({ questions }) => questions)
    .filter((question) => personal && question.personal && !questionType(question.type).mediaIds)
    .map(({ id }) => id);
  const namesPeople = !personal && personalData(project).label;
  const byInterviewer = new Map<string, { readonly lot: string; readonly row: string[] }[]>();

  return {
    add(interview: NamedInterview): void {
      if (!countsTowardQuota(interview)) return;
      const { id, label, interviewer, answers, review } = interview;
      const contacts = contactIds.map((wanted) =>
        answers
          .filter(({ questionId }) => questionId === wanted)
          .map(answerAsTyped)
          .join(" | "),
      );
      entryOf(byInterviewer, interviewer, () => []).push({
        lot: createHash("sha256").update(`${project.id}/${id}`).digest("hex"),
        row: [
          id,
          (!namesPeople && label) || interview.assignment?.[personal ? "label" : "id"] || "",
          interviewer,
          fieldDay(interview),
          review?.decision ?? "",
          ...contacts,
        ],
      });
    },

    /** Writes a sheet that `review` reads. Returns how many interviews were drawn. */
    async write(file: string): Promise<number> {
      const rows = [...byInterviewer]
        .sort(([a], [b]) => a.localeCompare(b))
        .flatMap(([, completes]) =>
          completes
            .sort((a, b) => (a.lot < b.lot ? -1 : 1))
            .slice(0, Math.ceil((completes.length * percent) / 100)),
        )
        .map(({ row }) => row);
      const contacts = contactIds.map((id) => `answer ${id}`);
      const names = [
        "interview",
        "label",
        "interviewer",
        "day",
        "so far",
        ...contacts,
        ...TO_FILL_IN,
      ];

      await requireReplaceable(file);
      await mkdir(path.dirname(file), { recursive: true });
      if (/\.csv$/i.test(file)) {
        const columns = names.map((name, at): CsvColumn => ({
          name,
          read: (row) => guardFormulas(String(row[at] ?? "")),
        }));
        await writeCsvFile(file, columns, Readable.from(rows));
      } else {
        const widthOf = (name: string) =>
          ["interview", "label", "reason"].includes(name) ? 40 : 18;
        const columns = names.map((name) => ({ name, width: widthOf(name), isText: true }));
        await writeWorkbook(file, [{ name: "Back-check", columns, rows }]);
      }
      return rows.length;
    },
  };
}
