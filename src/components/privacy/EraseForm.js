import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import EraseIllustration from "@assets/illustrations/EraseIllustration";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import TextField from "@/components/base/TextField";
import PageIntro from "@/components/layout/PageIntro";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import { eraseAllData } from "@/store/startup";
import { normalizeSearchText } from "@/utils/search";

/** The typed confirmation that precedes erasing, from Settings and from "Forgot PIN". */
export default function EraseForm({ onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [typedWord, setTypedWord] = useState("");
  const [isRejected, setIsRejected] = useState(false);
  const prompt = t("erase.prompt", { word: t("erase.word") });

  function handleChangeText(text) {
    setTypedWord(text);
    setIsRejected(false);
  }

  async function handleErase() {
    if (normalizeSearchText(typedWord).trim() === normalizeSearchText(t("erase.word"))) await dispatch(eraseAllData());
    else setIsRejected(true);
  }

  return (
    <ScrollScreen
      header={<TopBar title={t("erase.title")} onBack={onBack} />}
      footer={<Button variant="danger" label={t("erase.confirm")} onPress={handleErase} />}
    >
      <PageIntro illustration={EraseIllustration} title={t("erase.warningTitle")} message={t("erase.warningMessage")} />
      <AppText font="semibold" className="px-1">
        {prompt}
      </AppText>
      <TextField
        label={prompt}
        value={typedWord}
        onChangeText={handleChangeText}
        errorMessage={isRejected && t("erase.mismatch")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ScrollScreen>
  );
}
