import { Keyboard, type TextInput } from "react-native";

export type FieldChain = ReturnType<typeof createFieldChain>;

interface Place {
  readonly row: number;
  readonly column: number;
}

/** Lets the keyboard's Next key walk through the fields of a grid. */
export function createFieldChain() {
  const fields = new Map<TextInput, Place>();
  const compare = (one: Place, other: Place) => one.row - other.row || one.column - other.column;

  return {
    refAt: (place: Place) => (field: TextInput | null) => {
      if (!field) return undefined;
      fields.set(field, place);
      return () => void fields.delete(field);
    },

    /** It goes no further than `lastRow`, since a row without a field may wait for its yes or no. */
    focusAfter(place: Place, lastRow: number) {
      const [next] = [...fields]
        .filter(([, other]) => compare(other, place) > 0 && other.row <= lastRow)
        .sort(([, one], [, other]) => compare(one, other));
      if (next) next[0].focus();
      else Keyboard.dismiss();
    },
  };
}
