import { union } from "es-toolkit/array";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { OptionView } from "@/lib/engine";
import { findByCode } from "@/lib/engine/lists/find-item";
import { memoizeWeakly } from "@/lib/engine/memoize";

import { isOtherOrExclusive, OptionList, type ChoicesProps } from "./option-list";
import { searchOptions } from "./option-search";
import { SearchField } from "./search-field";

const FIRST_MATCHES = 8;
const MORE_MATCHES = 40;
/** Beyond this many further matches, the button does not say how many there are. */
const COUNTED_MATCHES = 300;

const waysOutOf = memoizeWeakly((options: readonly OptionView[]) =>
  options.filter(isOtherOrExclusive),
);
const isListed = (option: OptionView) => !isOtherOrExclusive(option);

/** A search never hides "Other" and "None of these". */
export function SearchableOptions(props: ChoicesProps) {
  return (
    <>
      <Matches {...props} />
      <OptionList {...props} options={waysOutOf(props.question.options)} />
    </>
  );
}

function Matches(choices: ChoicesProps) {
  const { chosen, onChoose } = choices;
  const { options, params } = choices.question;
  const phrases = usePhrases();
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(FIRST_MATCHES);
  // Rows stay where they are while options are tapped, so this changes only with the search.
  const [pinned, setPinned] = useState(chosen);
  const [scanned, setScanned] = useState<OptionView[]>([]);
  const matches = searchOptions(options, typed, limit + COUNTED_MATCHES, isListed);
  const shown = matches.slice(0, limit);
  const count = matches.length - limit;
  const chosenElsewhere = union(pinned, chosen)
    .flatMap((code) => findByCode(options, code) ?? [])
    .filter((option) => isListed(option) && !shown.includes(option));

  function type(text: string) {
    setTyped(text);
    setPinned(chosen);
    setScanned([]);
    setLimit(FIRST_MATCHES);
  }

  function chooseScanned(option: OptionView) {
    type("");
    setScanned([option].filter(isListed));
    if (!chosen.includes(option.code)) onChoose(option.code);
  }

  return (
    <>
      <SearchField
        options={options}
        typed={typed}
        onType={type}
        onScan={params.scan ? chooseScanned : undefined}
        style={styles.field}
      />
      {matches.length === 0 && (
        <Text role="status" muted style={styles.nothing}>
          {phrases("nothingFound", { typed })}
        </Text>
      )}
      {/* What is chosen stays in the list: on top, or below the matches while the keyboard is up. */}
      <OptionList
        {...choices}
        options={
          typed ? shown.concat(chosenElsewhere) : union(scanned, chosenElsewhere.concat(shown))
        }
      />
      {count > 0 && (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={
            count < COUNTED_MATCHES
              ? phrases("showMoreOptions", { count })
              : phrases("showMoreMatches")
          }
          onPress={() => setLimit(limit + MORE_MATCHES)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: space.xs },
  nothing: { paddingVertical: space.md },
});
