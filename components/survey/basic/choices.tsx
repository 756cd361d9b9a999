import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";

import { OptionList, type ChoicesProps } from "./option-list";
import { hasSearch } from "./option-search";
import { SearchableOptions } from "./searchable-options";

export function Choices(props: ChoicesProps) {
  const { type, plainText, options } = props.question;
  return (
    <View
      role={type === "multi" ? "group" : "radiogroup"}
      aria-label={plainText}
      style={styles.choices}
    >
      {hasSearch(props.question) ? (
        <SearchableOptions {...props} />
      ) : (
        <OptionList {...props} options={options} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
