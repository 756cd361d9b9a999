import { Keyboard, type TextInput } from "react-native";

export type FieldChain = ReturnType<typeof createFieldChain>;

interface Place {
  readonly row: number;
  readonly column: number;
}

/** Lets the keyboard's Next key walk through the fields of a grid. */
export function createFieldChain() {
  const fields = new Map<Place, TextInput>();
  const compare = (one: Place, other: Place) => one.row - other.row || one.column - other.column;

  return {
    /** It returns no clean-up function, since react-native-web would never call one. */
    refAt: (place: Place) => (field: TextInput | null) => {
      if (field) fields.set(place, field);
      else fields.delete(place);
    },

    /** It stops at `lastRow`, since a later row without a field may still need its yes or no. */
    focusAfter(place: Place, lastRow: number) {
      const [next] = [...fields]
        .filter(([other]) => compare(other, place) > 0 && other.row <= lastRow)
        .sort(([one], [other]) => compare(one, other));
      if (next) next[1].focus();
      else Keyboard.dismiss();
    },
  };
}
