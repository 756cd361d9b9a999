import { file, options, single } from "@/lib/engine/__tests__/scenario";

import { roundedCodeWarnings } from "../questionnaire/rounded-codes";

test("a long code that the console stored as a number is named with its place", () => {
  const codes = [4006381333931, "340123450000000017", Number("340123450000000024")];
  expect(roundedCodeWarnings("shops", file([single("Q", { options: options(...codes) })]))).toEqual(
    [
      expect.stringContaining(
        '"shops", page "Q", question Q, option 340123450000000000, code: a number',
      ),
    ],
  );
});
