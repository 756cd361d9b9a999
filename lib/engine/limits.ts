export const LIMITS = {
  projectBytes: 1024 * 1024,
  interviewBytes: 1024 * 1024,
  questions: 10_000,
  expressionLength: 2_000,
  expressionDepth: 50,
  loopRounds: 100,
  loopDepth: 3,
  /** The rounds that nested loops ask of every respondent, multiplied together. */
  nestedRounds: 5_000,
  blocks: 2_000,
  variableChain: 100,
  stimulusBytes: 100_000_000,
  /** The rows of a list from a file. With `assignmentColumn`, those of one assignment. */
  listRows: 100_000,
  assignedListRows: 1_000_000,
  assignments: 100_000,
  assignmentFields: 50,
  assignmentIdLength: 100,
  /** An assignment's label, address, phone number and each of its text fields. */
  assignmentTextLength: 300,
  /** Firestore's limits for a field name and for maps and arrays inside one another. */
  keyBytes: 1_500,
  nesting: 20,
  otherLength: 500,
  noteLength: 2_000,
  labelLength: 100,
  variableLength: 500,
} as const;
