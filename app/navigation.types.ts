import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParams = {
  SignIn: undefined;
  Projects: undefined;
  Project: { projectId: string };
  Interviews: { projectId: string };
  Runner: { projectId: string; interviewId?: string; practice?: boolean };
  Stand: { projectId: string };
  Review: { interviewId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
