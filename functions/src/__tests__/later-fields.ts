/** An example of each optional field of the interview document. */
export const LATER_FIELDS = {
  location: {
    start: {
      latitude: 52.52,
      longitude: 13.405,
      accuracyM: 8,
      mocked: false,
      at: "2027-03-28T10:00:04.000Z",
    },
    end: { missing: "no_fix" },
  },
  assignment: { id: "S17", label: "Harbour Road", fields: { chain: "North", floor_m2: 420 } },
  audit: {
    drawn: true,
    withdrawn: false,
    parts: [
      {
        mediaId: "a1",
        startedAt: "2027-03-28T10:00:20.000Z",
        durationMs: 9000,
        pages: [{ pageId: "p2", atMs: 0 }],
      },
    ],
    gaps: [{ reason: "paused", at: "2027-03-28T10:00:29.000Z", pageId: "p2" }],
  },
};
