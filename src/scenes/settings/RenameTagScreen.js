import { CommonActions } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import TextField from "@/components/base/TextField";
import WriteError from "@/components/base/WriteError";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import DiscardSheet from "@/components/sheets/DiscardSheet";
import { getTagNameError } from "@/entities/tag";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRenameTagMutation } from "@/store/tagsApi";

export default function RenameTagScreen({ route, navigation }) {
  const { t, i18n } = useTranslation();
  const [renameTag, { isError }] = useRenameTagMutation();
  const [name, setName] = useState(route.params.name);
  const [errorMessage, setErrorMessage] = useState(null);
  const { discardPrompt, leaveScreen, isLeaving } = useLeaveGuard(name !== route.params.name);

  function handleChangeText(text) {
    setName(text);
    setErrorMessage(null);
  }

  async function handleSave() {
    if (isLeaving) return;
    const nameError = getTagNameError(name);
    if (nameError) {
      setErrorMessage(t(`tags.errors.${nameError}`));
      return;
    }
    const { data, error } = await renameTag({ id: route.params.id, name, locale: i18n.language });
    if (error) return;
    if (data.conflictingTag) {
      setErrorMessage(t("tags.errors.duplicate", { name: data.conflictingTag.name }));
      return;
    }
    announceMessage(t("common.saved"));
    leaveScreen(CommonActions.goBack());
  }

  const footer = (
    <>
      {isError && <WriteError />}
      <Button label={t("common.save")} onPress={handleSave} />
    </>
  );

  return (
    <ScrollScreen header={<TopBar title={t("tags.renameTitle")} onBack={navigation.goBack} />} footer={footer}>
      <TextField
        label={t("tags.nameLabel")}
        caption={t("tags.nameLabel")}
        value={name}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
        errorMessage={errorMessage}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <AppText variant="detail" color="text-muted" className="px-1">
        {t("tags.renameHint")}
      </AppText>
      <DiscardSheet {...discardPrompt} />
    </ScrollScreen>
  );
}
