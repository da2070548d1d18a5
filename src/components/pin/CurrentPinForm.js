import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useCooldownSeconds } from "@/hooks/useCooldownSeconds";
import { verifyPin } from "@/store/pin";
import PinForm from "./PinForm";

const formatCountdown = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** Asks for the current PIN, with the cooldown that the lock screen and Settings share. */
export default function CurrentPinForm({ onVerified, ...formProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cooldownSeconds = useCooldownSeconds();
  const isCoolingDown = cooldownSeconds > 0;

  // `onVerified` can resolve to an error message of its own.
  async function handleSubmit(pin) {
    if (!(await dispatch(verifyPin(pin)))) return t("pin.wrong");
    return (await onVerified()) ?? null;
  }

  return (
    <PinForm
      blockedMessage={isCoolingDown && t("pin.cooldown")}
      hint={isCoolingDown && t("pin.countdown", { time: formatCountdown(cooldownSeconds) })}
      onSubmit={handleSubmit}
      {...formProps}
    />
  );
}
