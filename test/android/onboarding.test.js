import { screen } from "@testing-library/react-native";
import { renderApp } from "../helpers/app";
import { advanceToPage } from "../helpers/onboarding";
import { createTestStorage } from "../helpers/storage";

test("says that screenshots are blocked", async () => {
  await renderApp(createTestStorage());
  await advanceToPage(2);
  expect(screen.getByText("Screenshots are blocked")).toBeOnTheScreen();
});
