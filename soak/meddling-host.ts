import pLimit from "p-limit";

import { closeProject } from "@/host/fieldwork/published-projects";
import { disableUser, enableUser } from "@/host/users/user-accounts";

/** A host who closes, deletes and republishes the project, and disables users, while devices work. */
export function meddlingHost(agency, project) {
  const { host } = agency;
  const inTurn = pLimit(1);
  const document = agency.projectDocument(project);
  let edits = 0;

  /** Each time with a new wording, so that devices download a new version. */
  function republish() {
    const [{ questions, ...page }] = project.pages;
    const reworded = questions.map((question) => ({ ...question, text: `Age? (${++edits})` }));
    return agency.publish({ ...project, pages: [{ ...page, questions: reworded }] });
  }

  const actions = {
    close: async () => (await document.get()).exists && closeProject(host, project.id),
    // Only the document goes, because the audit needs the interviews that have already arrived.
    delete: () => document.delete(),
    republish,
    disable: (login) => disableUser(host, login),
    enable: (login) => enableUser(host, login),
  };
  return (action, login?) => inTurn(actions[action], login);
}
