import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParams = {
  SignIn: undefined;
  Projects: undefined;
  Project: { projectId: string };
  Interviews: { projectId: string };
  Assignments: { projectId: string };
  Assignment: { projectId: string; assignmentId: string };
  Runner: {
    projectId: string;
    interviewId?: string;
    practice?: boolean;
    assignmentId?: string;
    /** The interviewer has already been told that the assignment is far away. */
    knowsDistance?: boolean;
  };
  Stand: { projectId: string };
  Review: { interviewId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
