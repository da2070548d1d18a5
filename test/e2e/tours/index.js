import { runReadFailureTour, runRecoveryTour, runWriteFailureTour } from "./failures";
import { runFirstRunTour } from "./firstRun";
import { runHistoryTour } from "./history";
import { runSettingsTour } from "./settings";
import { runWritingTour } from "./writing";

/**
 * The catalogue of screens, sheets and states, shared by the accessibility check, the overflow check and the screenshots.
 * A tour calls `visit(stateName, expectedLocator)` at each state, with a locator that shows the state has been reached.
 */
export const TOURS = {
  "first-run": runFirstRunTour,
  writing: runWritingTour,
  history: runHistoryTour,
  settings: runSettingsTour,
  "write-failure": runWriteFailureTour,
  "read-failure": runReadFailureTour,
  recovery: runRecoveryTour,
};
