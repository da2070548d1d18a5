import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import RadioList from "@/components/base/RadioList";
import { LOCK_DELAYS_SEC } from "@/entities/settings";
import { selectHasPin, selectLockDelaySec } from "@/store/settingsSlice";
import SettingRow from "./SettingRow";

export default function LockDelayRow() {
  const { t } = useTranslation();
  const lockDelaySec = useSelector(selectLockDelaySec);
  const hasPin = useSelector(selectHasPin);
  const title = t("settings.lockDelay");

  function formatDelay(delaySec) {
    if (delaySec === 0) return t("settings.immediately");
    return delaySec < 60 ? t("settings.seconds", { count: delaySec }) : t("settings.minutes", { count: delaySec / 60 });
  }

  const options = LOCK_DELAYS_SEC.map((value) => ({ value, title: formatDelay(value) }));

  return (
    <SettingRow
      field="lockDelaySec"
      icon={Timer}
      title={title}
      valueText={formatDelay(lockDelaySec)}
      message={hasPin ? t("settings.lockDelayDescription") : t("settings.lockDelayWithoutPin")}
      renderPicker={(saveValue) => <RadioList label={title} options={options} selectedValue={lockDelaySec} onSelect={saveValue} />}
    />
  );
}
