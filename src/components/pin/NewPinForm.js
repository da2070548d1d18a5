import { useState } from "react";
import { useTranslation } from "react-i18next";
import PinForm from "./PinForm";

/** Asks for a new PIN twice. `onChoose(pin)` resolves to an error message or null. */
export default function NewPinForm({ onChoose, onBack }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);

  function handleSubmit(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin === firstPin) return onChoose(pin);
    setFirstPin(null);
    return t("pin.mismatch");
  }

  return <PinForm title={firstPin === null ? t("pin.choose") : t("pin.repeat")} hint={t("pin.lengthHint")} onSubmit={handleSubmit} onBack={onBack} />;
}
