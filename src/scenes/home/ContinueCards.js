import { useIsFocused, useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";
import AppText from "@/components/base/AppText";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";
import WriteError from "@/components/base/WriteError";
import { getEntryPreview } from "@/entities/entry";
import { ROUTES } from "@/navigation/routes";
import { selectEditsById } from "@/store/editsSlice";
import { joinLabels } from "@/utils/labels";

function ContinueCard({ edit: { id, kind, values, hasStoreFailed } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNote = kind === "note";
  const heading = t(`home.continue.${kind}`, { step: values.currentStep });
  const { title } = getEntryPreview({ ...values, kind: isNote ? "note" : "record" });

  return (
    <>
      <Touchable
        label={joinLabels(heading, title)}
        onPress={() => navigation.navigate(isNote ? ROUTES.note : ROUTES.wizard, { id })}
        className="flex-row items-center gap-3 rounded-card bg-accent px-4 py-3"
      >
        <View className="flex-1">
          <AppText font="semibold" color="on-accent">
            {heading}
          </AppText>
          <AppText variant="detail" color="on-accent" numberOfLines={1}>
            {title || t("entry.untitled")}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="on-accent" size={20} />
      </Touchable>
      {hasStoreFailed && <WriteError />}
    </>
  );
}

/** Returns each unsaved edit, each draft that exists only in memory, and the newest stored draft. */
function listOfferedEdits(editsById, newestDraft) {
  const edits = Object.values(editsById).filter((edit) => edit.values !== null && (edit.kind !== "draft" || edit.hasStoreFailed));
  if (newestDraft === null || edits.some((edit) => edit.id === newestDraft.id)) return edits;
  return [...edits, { id: newestDraft.id, kind: "draft", values: newestDraft }];
}

export default function ContinueCards({ newestDraft }) {
  const isFocused = useIsFocused();
  // While an editor covers Home, every value counts as equal, so a keystroke does not render Home.
  const editsById = useSelector(selectEditsById, (previous, next) => !isFocused || previous === next);
  return listOfferedEdits(editsById, newestDraft).map((edit) => <ContinueCard key={edit.id} edit={edit} />);
}
