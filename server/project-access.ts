import { Filter, type DocumentData, type Firestore, type Query } from "firebase-admin/firestore";

import { companySpellings, nameKey } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountName } from "./account";

export type Owner = Pick<AccountName, "licensee" | "company">;

/** The fields of a project document that `isAssigned` reads. */
export const ACCESS_FIELDS = [
  "licensee",
  "company",
  "restrictedCompany",
  "interviewers",
  "retired",
];

export const isRestricted = (project: DocumentData) => (project.interviewers ?? null) !== null;
export const isRetired = (project: DocumentData) => project.retired === true;

/**
 * App 1.0 queries by `licensee` and `company`, and the rules cannot filter a query. So a project
 * that is not for the whole company keeps its company under another name.
 */
export function asStored({ company, restrictedCompany, ...rest }: DocumentData): DocumentData {
  const field = isRestricted(rest) || isRetired(rest) ? "restrictedCompany" : "company";
  return { ...rest, [field]: company ?? restrictedCompany ?? null };
}

/** A stored project with the properties of a questionnaire file. */
export function asWritten({ restrictedCompany, retired: _, ...rest }: DocumentData): DocumentData {
  return { ...rest, company: rest.company ?? restrictedCompany };
}

export function ownerOf(project: DocumentData): Owner {
  const { licensee, company } = asWritten(project);
  return { licensee: Number(licensee), company: nameKey(String(company)) };
}

export const isSameOwner = (a: Owner, b: Owner) =>
  a.licensee === b.licensee && nameKey(a.company) === nameKey(b.company);

/** A value that is not a list names nobody, so a typo in the console opens the project to no one. */
function namesUser({ interviewers }: DocumentData, userName: string): boolean {
  return (
    Array.isArray(interviewers) &&
    interviewers.some((name) => nameKey(String(name)) === nameKey(userName))
  );
}

/** The rules' test for reading a project. The Admin SDK skips the rules. */
export function isAssigned(user: AccountName, project: DocumentData): boolean {
  return (
    project.licensee === user.licensee &&
    companySpellings(user.company).includes(asWritten(project).company) &&
    !isRetired(project) &&
    (!isRestricted(project) || namesUser(project, user.userName))
  );
}

/** It is one query, so a project that is being restricted just now is found in either form. */
export function projectsOf(db: Firestore, { licensee, company }: Owner): Query {
  const spelledIn = (field: string) => Filter.where(field, "in", companySpellings(company));
  return db
    .collection(paths.projects)
    .where("licensee", "==", licensee)
    .where(Filter.or(spelledIn("company"), spelledIn("restrictedCompany")));
}
