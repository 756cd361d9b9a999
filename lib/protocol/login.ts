import { z } from "zod";

export const ROLES = ["interviewer", "demo"] as const;
export type Role = (typeof ROLES)[number];

export const MAX_NAME_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 200;

export const issueTokenRequestSchema = z.object({
  licensee: z.int().nonnegative(),
  company: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  userName: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

/** `company` and `userName` come back as the host spelled them. */
export const issueTokenReplySchema = z.object({
  token: z.string(),
  userId: z.string(),
  licensee: z.int(),
  company: z.string(),
  userName: z.string(),
  role: z.enum(ROLES),
});
export type IssueTokenReply = z.infer<typeof issueTokenReplySchema>;

/** A company or user name without case or outer spaces. The `company` claim has this form. */
export function nameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

/** One text for all the spellings of an account's name. */
export function accountKey(
  name: Pick<IssueTokenReply, "licensee" | "company" | "userName">,
): string {
  return JSON.stringify([name.licensee, nameKey(name.company), nameKey(name.userName)]);
}

/**
 * The values of a project's `company` that the rules let this account query: the published form,
 * and the host's own spelling, which is what they type into the console.
 */
export function companySpellings(company: string): string[] {
  return [...new Set([nameKey(company), company])];
}
