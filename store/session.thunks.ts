import type { Login } from "@/lib/api/backend.types";
import type { AccountServices } from "@/lib/services/open-account";
import { signInProblem, type SignInProblem } from "@/lib/services/sign-in-problem";

import { accountClosed, accountOpened } from "./account-actions";
import type { AppThunk } from "./create-store";

type SignInThunk = AppThunk<Promise<SignInProblem | null>>;

/** Opens the stored account with no network at all. It rejects if storage cannot be read. */
export const startUp =
  (): AppThunk<Promise<AccountServices | null>> => async (dispatch, _getState, services) => {
    const account = await services.restore();
    dispatch(account ? accountOpened(account.session) : accountClosed());
    return account;
  };

/** Plain thunks, so that no action ever carries a password. */
export const signIn =
  (login: Login): SignInThunk =>
  (dispatch, _getState, services) =>
    services.signIn(login).then(
      ({ session }) => {
        dispatch(accountOpened(session));
        return null;
      },
      (error: unknown) => signInProblem(error, login.password),
    );

export const renewSignIn =
  (password: string): SignInThunk =>
  (_dispatch, _getState, services) => {
    const { licensee, company, userName } = services.account().session;
    return services.signIn({ licensee, company, userName, password }).then(
      () => null,
      (error: unknown) => signInProblem(error, password),
    );
  };

export const signOut = (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
  await services.signOut();
  dispatch(accountClosed());
};
