import { Fragment, use } from "react";

import { space, target } from "@/constants/tokens";
import { FirstOptionsContext, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { own, type OptionView, type QuestionView } from "@/lib/engine";

import { areRowsCompact, OptionRow } from "../option-row";
import { balancedPerRow, EvenRows } from "./even-rows";
import { GroupHeading } from "./group-heading";
import { OptionTile } from "./option-tile";
import { OtherField } from "./other-field";

export interface ChoicesProps {
  readonly question: QuestionView<"single" | "multi">;
  readonly chosen: readonly string[];
  readonly onChoose: (code: string) => void;
  readonly onOther: (code: string, text: string) => void;
}

/** A run of options that are laid out together. */
interface OptionRun {
  readonly heading: string | undefined;
  readonly pictured: boolean;
  readonly options: OptionView[];
}

const LEAST_ROW_WIDTH = 190;
const LEAST_TILE_WIDTH = 130;
const USUAL_TILE_WIDTH = 180;
const LEAST_PICTURE = 56;
/** A tile's name, its edges, and the gap to the next row. */
const AROUND_PICTURE = 64;

/** "Other" and "None of these", for those who find nothing in the list. */
export const isOtherOrExclusive = (option: OptionView) => Boolean(option.other || option.exclusive);

function optionRunsOf(options: readonly OptionView[], asPictures: boolean): OptionRun[] {
  const runs: OptionRun[] = [];
  options.forEach((option, index) => {
    const pictured = asPictures && option.imageRef !== undefined;
    const last = runs.at(-1);
    const before = options[index - 1];
    const sameGroup = option.heading === before?.heading;
    if (last?.pictured === pictured && sameGroup && !before?.other) last.options.push(option);
    else
      runs.push({
        heading: sameGroup ? undefined : (option.heading ?? ""),
        pictured,
        options: [option],
      });
  });
  return runs;
}

/** Options as rows, columns or a grid of pictures, under their headings. */
export function OptionList(props: ChoicesProps & { readonly options: readonly OptionView[] }) {
  const { question, options, chosen, onChoose, onOther } = props;
  const { display, optionColumns } = question.params;
  const room = useRoom();
  const compact = areRowsCompact(question.options.length, room.height);
  const width = room.width / useLayout().fontScale;
  const multiple = question.type === "multi";
  const firstOptions = use(FirstOptionsContext);
  const isOneColumn = display !== "pictures" && (optionColumns ?? 1) === 1;
  const drawn = isOneColumn ? options.slice(0, firstOptions) : options;

  function perRow(run: OptionRun) {
    if (!run.pictured) {
      const wanted = run.options.every(isOtherOrExclusive) ? 1 : (optionColumns ?? 1);
      return Math.min(wanted, Math.floor(width / LEAST_ROW_WIDTH));
    }
    const usual = balancedPerRow(
      run.options.length,
      width,
      room.besideText ? LEAST_TILE_WIDTH : USUAL_TILE_WIDTH,
      space.sm,
    );
    return Math.min(Math.max(2, optionColumns ?? usual), Math.floor(width / LEAST_TILE_WIDTH));
  }

  /** Pictures give way until all of them are in view, or until they would be too small to know. */
  function pictureHeight(run: OptionRun) {
    const rows = Math.ceil(run.options.length / Math.max(1, perRow(run)));
    const others = (options.length - run.options.length) * (target.option + space.sm);
    return Math.max(LEAST_PICTURE, Math.floor((room.height - others) / rows) - AROUND_PICTURE);
  }

  return optionRunsOf(drawn, display === "pictures").map((run, index) => {
    const last = run.options.at(-1);
    return (
      <Fragment key={index}>
        {run.heading !== undefined && <GroupHeading text={run.heading} />}
        <EvenRows perRow={perRow(run)} gap={space.sm}>
          {run.options.map(({ code, label, imageRef }, place) => {
            const option = { code, label, imageRef, multiple, onChoose };
            // Keyed by place, so that a search changes the rows' words and mounts nothing.
            return run.pictured ? (
              <OptionTile
                key={code}
                {...option}
                chosen={chosen.includes(code)}
                zoom={question.zoom}
                maxPictureHeight={pictureHeight(run)}
              />
            ) : (
              <OptionRow key={place} {...option} compact={compact} chosen={chosen.includes(code)} />
            );
          })}
        </EvenRows>
        {last?.other && (
          <OtherField
            option={last}
            shown={chosen.includes(last.code)}
            text={own(question.other, last.code)}
            invalid={question.error !== null}
            onType={onOther}
          />
        )}
      </Fragment>
    );
  });
}
