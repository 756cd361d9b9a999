import { definition, question } from "../../../__tests__/questionnaires";
import { reported } from "./reported";

test("prices carry their sign in front, and split by the interview's language", async () => {
  const price = question("PRICE", "numeric", { params: { unit: "$", min: -5 } });
  const { rows, text } = await reported(
    { hash: definition([price], { languages: ["en", "es"] }) },
    [
      { language: "en", answers: { PRICE: 4 } },
      { language: "es", answers: { PRICE: -1 } },
    ],
    { by: ["interview_language"] },
  );

  expect(text("PRICE")).toMatch(/English.*Español/);
  expect(rows("PRICE")).toContainEqual(
    expect.stringMatching(/^Mean \| \$1\.50.* \$4\.00 \| −\$1\.00/),
  );
});
