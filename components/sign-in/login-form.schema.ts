import { z } from "zod";

import { signInWording as wording } from "@/constants/wording/sign-in";
import { withLatinDigits } from "@/lib/engine/text/digits";

/** Turns what was typed into a login. The fields' own length limits keep it within the server's. */
export const loginFormSchema = z.object({
  licensee: z
    .string()
    .transform((typed) => withLatinDigits(typed).replace(/\s/g, ""))
    .pipe(
      z
        .string()
        .min(1, { error: () => wording.licenseeMissing })
        .regex(/^\d+$/, { error: () => wording.licenseeNotNumber }),
    )
    .transform(Number),
  company: z
    .string()
    .trim()
    .min(1, { error: () => wording.companyMissing }),
  userName: z
    .string()
    .trim()
    .min(1, { error: () => wording.userMissing }),
  password: z.string().min(1, { error: () => wording.passwordMissing }),
});

export type LoginFields = z.input<typeof loginFormSchema>;
