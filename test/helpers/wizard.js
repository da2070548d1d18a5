import { renderApp } from "./app";
import { addDraft, RECORD_VALUES } from "./entries";
import { pressButton, pressCheckbox, pressRadio, setSliderValue, typeText } from "./interactions";

// Each function enters RECORD_VALUES on one step.
const STEP_ACTIONS = [
  () => typeText("What happened?", RECORD_VALUES.situation),
  async () => {
    await pressRadio("Low");
    await setSliderValue("How strong was the feeling?", RECORD_VALUES.emotionIntensityBefore);
  },
  async () => {
    await typeText("What went through your mind?", RECORD_VALUES.automaticThought);
    await setSliderValue("How much do you believe it?", RECORD_VALUES.beliefBefore);
  },
  () => pressCheckbox(/^Mind reading/),
  () => typeText("What supports this thought?", RECORD_VALUES.evidenceFor),
  () => typeText("What speaks against it?", RECORD_VALUES.evidenceAgainst),
  async () => {
    await typeText("What is a more balanced view?", RECORD_VALUES.balancedThought);
    await setSliderValue("How much do you believe the first thought now?", RECORD_VALUES.beliefAfter);
    await pressRadio("Good");
  },
];

export const fillStep = (stepNumber) => STEP_ACTIONS[stepNumber - 1]();

/** Starts a thought record from Home, and fills in every step before `stepNumber`. */
export async function advanceToStep(stepNumber) {
  await pressButton("Reframe a thought");
  for (let step = 1; step < stepNumber; step += 1) {
    await fillStep(step);
    await pressButton("Next");
  }
}

/** Stores a draft of RECORD_VALUES with `overrides`, renders the app and resumes the draft at `stepNumber`. */
export async function openDraftAtStep(storage, stepNumber, overrides) {
  await addDraft(storage, { ...RECORD_VALUES, ...overrides, currentStep: stepNumber });
  const services = await renderApp(storage);
  await pressButton(/^Continue at step/);
  return services;
}
