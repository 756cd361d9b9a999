import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";

import { OptionList, type ChoicesProps } from "./option-list";
import { SearchableOptions } from "./searchable-options";

/** Nobody scrolls through more, so a longer list gets its search without being asked. */
const LONGEST_PLAIN_LIST = 60;

export function Choices(props: ChoicesProps) {
  const { type, plainText, options, params } = props.question;
  return (
    <View
      role={type === "multi" ? "group" : "radiogroup"}
      aria-label={plainText}
      style={styles.choices}
    >
      {(params.search ?? options.length > LONGEST_PLAIN_LIST) ? (
        <SearchableOptions {...props} />
      ) : (
        <OptionList {...props} options={options} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
