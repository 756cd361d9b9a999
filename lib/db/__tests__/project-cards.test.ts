import { memoryStore } from "@/dev/stand-ins/memory-store";

import { accountScope } from "../account-scope";
import { createProjectCardRepository } from "../project-card.repository";

const CARDS = ["a", "b", "c"].map((id) => ({ id, problem: null, checkedAt: 5 }));

function firstReleaseDevice(cards = CARDS) {
  const store = memoryStore();
  const scope = accountScope({ store }, "anna");
  store.values.set(scope.key("projects"), JSON.stringify({ formatVersion: 1, record: cards }));
  return { store, scope, repository: createProjectCardRepository(scope) };
}

test.each([0, 1, 2, 3])(
  "the shared value is split, and loses no card if write %i fails",
  async (failing) => {
    const { store, scope, repository } = firstReleaseDevice();
    const { setItem } = store;
    let writes = 0;
    store.setItem = (key, value) =>
      writes++ === failing ? Promise.reject(new Error("full")) : setItem(key, value);

    for (let launch = 0; launch < 2; launch++) {
      expect([...(await repository.readAll()).records.values()]).toEqual(CARDS);
    }
    expect([...store.values.keys()]).toEqual(CARDS.map(({ id }) => scope.key(`projects/${id}`)));
  },
);

test("a project that release 1.0 failed to download loses its time of sync", async () => {
  const { repository } = firstReleaseDevice([{ id: "a", problem: { kind: "file" }, checkedAt: 5 }]);
  expect((await repository.readAll()).records.get("a").checkedAt).toBe(0);
});

test("a shared value that Android cannot read hides no newer card, and can be removed", async () => {
  const { store, scope, repository } = firstReleaseDevice();
  store.getItem = async (key) => {
    if (key === scope.key("projects") && store.values.has(key)) throw new Error("Row too big");
    return store.values.get(key) ?? null;
  };
  await repository.save("a", CARDS[0]);
  expect(await repository.readAll()).toEqual({
    records: new Map([["a", CARDS[0]]]),
    complete: false,
  });
  await repository.removeDamaged();
  expect((await repository.readAll()).complete).toBe(true);
});
