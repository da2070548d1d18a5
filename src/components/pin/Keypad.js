import { clsx } from "clsx";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Delete from "lucide-react-native/icons/delete";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import AppText from "@/components/base/AppText";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@/entities/lock";
import { useLayout } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";
import { useThemeColors } from "@/hooks/useThemeColors";

const DIGIT_ROWS = ["123", "456", "789"];

function Key({ onPress, className, ...touchableProps }) {
  const { haptics } = useServices();
  const { isShort } = useLayout();

  function handlePress() {
    haptics.playLightImpact();
    onPress();
  }

  return (
    <Touchable
      onPress={handlePress}
      className={clsx("w-[84px] items-center justify-center rounded-sheet", isShort ? "min-h-14" : "min-h-[72px]", className)}
      {...touchableProps}
    />
  );
}

export default function Keypad({ pin, onChange, onConfirm, isDisabled, isBusy }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isInputBlocked = isDisabled || isBusy;
  const isComplete = pin.length >= MIN_PIN_LENGTH;

  const renderDigit = (digit) => (
    <Key
      key={digit}
      label={digit}
      isDisabled={isInputBlocked}
      onPress={() => onChange((pin + digit).slice(0, MAX_PIN_LENGTH))}
      className="bg-header-raised"
    >
      <AppText variant="title" font="semibold" color="on-header">
        {digit}
      </AppText>
    </Key>
  );

  return (
    <View className="gap-3">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-3.5">
          {Array.from(digits, renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-3.5">
        <Key label={t("pin.deleteDigit")} isDisabled={isInputBlocked || pin === ""} onPress={() => onChange(pin.slice(0, -1))}>
          <Icon icon={Delete} color="on-header" size={26} />
        </Key>
        {renderDigit("0")}
        <Key
          label={t("pin.confirm")}
          isDisabled={isDisabled || !isComplete}
          aria-busy={isBusy}
          onPress={onConfirm}
          className={isComplete ? "bg-on-header" : "bg-transparent"}
        >
          {isBusy ? (
            <ActivityIndicator aria-label={t("common.loading")} color={colors.header} />
          ) : (
            <Icon icon={ArrowRight} color={isComplete ? "header" : "on-header"} size={26} />
          )}
        </Key>
      </View>
    </View>
  );
}
