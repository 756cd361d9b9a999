import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton, Text, TextField } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { OptionView } from "@/lib/engine";

import { isWayOut, OptionList, type ChoicesProps } from "./option-list";
import { createOptionSearch } from "./option-search";

const FIRST_MATCHES = 8;
const MORE_MATCHES = 40;

/** A search never hides "Other" and "None of these". */
export function SearchableOptions(props: ChoicesProps) {
  const { options } = props.question;
  const listed = options.filter((option) => !isWayOut(option));
  return (
    <>
      <Matches {...props} listed={listed} search={createOptionSearch(listed)} />
      <OptionList {...props} options={options.filter(isWayOut)} />
    </>
  );
}

interface MatchesProps extends ChoicesProps {
  readonly listed: readonly OptionView[];
  readonly search: ReturnType<typeof createOptionSearch>;
}

function Matches({ listed, search, ...choices }: MatchesProps) {
  const { chosen } = choices;
  const phrases = usePhrases();
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(FIRST_MATCHES);
  // Rows stay where they are while options are tapped, so this changes only with the search.
  const [pinned, setPinned] = useState(chosen);
  const matches = search(typed);
  const shown = matches.slice(0, limit);
  const allChosen = listed.filter(({ code }) => pinned.includes(code) || chosen.includes(code));
  const chosenElsewhere = allChosen.filter((option) => !shown.includes(option));

  function type(text: string) {
    setTyped(text);
    setPinned(chosen);
    setLimit(FIRST_MATCHES);
  }

  return (
    <>
      <TextField
        hideLabel
        role="searchbox"
        icon="search"
        label={phrases("searchOptions")}
        placeholder={phrases("searchOptions")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={typed}
        onChangeText={type}
        trailing={
          typed !== "" && (
            <IconButton icon="close" label={phrases("clearSearch")} onPress={() => type("")} />
          )
        }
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
        options={typed ? shown.concat(chosenElsewhere) : chosenElsewhere.concat(shown)}
      />
      {matches.length > limit && (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={phrases("showMoreOptions", { count: matches.length - limit })}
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
