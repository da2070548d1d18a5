import { pressButton } from "./interactions";

/** Presses Continue from the first page until page `pageNumber` (1-4) is open. */
export async function advanceToPage(pageNumber) {
  for (let page = 1; page < pageNumber; page += 1) await pressButton("Continue");
}

export async function completeOnboarding() {
  await advanceToPage(4);
  await pressButton("Not now");
}
