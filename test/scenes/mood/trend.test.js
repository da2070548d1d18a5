import { act, screen } from "@testing-library/react-native";
import { LineChart } from "react-native-gifted-charts";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addCheckins } from "../../helpers/entries";
import { openTab } from "../../helpers/interactions";

const getChart = () => screen.getByRole("img", { name: /^Chart of your mood/ });

// The window is December 30 to January 28.
beforeEach(async () => {
  const storage = await createOnboardedStorage();
  await addCheckins(storage, { "2026-12-29": 1, "2026-12-30": 2, "2027-01-01": 5, "2027-01-28": 3 });
  await renderApp(storage);
  await openTab("Mood");
});

test("averages and counts only the last 30 days", () => {
  expect(screen.getByText("3.3")).toBeOnTheScreen();
  expect(screen.getByText("3 days with a mood")).toBeOnTheScreen();
});

test("summarizes the chart for a screen reader", () => {
  expect(getChart()).toHaveAccessibleName(/Average: 3.3 out of 5. Lowest: Low. Highest: Great. Latest: Okay.$/);
});

test("draws a day without a mood as a gap", async () => {
  const [plot] = getChart().findAll((node) => node.props.onLayout);
  await act(async () => plot.props.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  const { data, interpolateMissingValues } = screen.UNSAFE_getByType(LineChart).props;
  expect(data.map((point) => point.value)).toEqual([2, undefined, 5, ...new Array(26).fill(undefined), 3]);
  expect(interpolateMissingValues).toBe(false);
});
