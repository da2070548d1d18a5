import { expect, test } from "./fixtures";

/** Runs `tour`, and calls `inspectState(stateName)` at each of its states, once the state's locator is visible. */
export async function runTour(tour, { app, t }, inspectState) {
  function visit(stateName, expectedLocator) {
    return test.step(stateName, async () => {
      await expect(expectedLocator).toBeVisible();
      await app.waitUntilStable();
      await inspectState(stateName);
    });
  }

  await tour({ app, t, visit });
}

/** Returns each distinct string that `listFindings` resolves to during `tour`, after the name of the first state that has it. */
export async function collectFindings(tour, fixtures, listFindings) {
  const stateNamesByFinding = new Map();
  await runTour(tour, fixtures, async (stateName) => {
    for (const finding of await listFindings()) {
      if (!stateNamesByFinding.has(finding)) stateNamesByFinding.set(finding, stateName);
    }
  });
  return Array.from(stateNamesByFinding, ([finding, stateName]) => `${stateName}: ${finding}`);
}
