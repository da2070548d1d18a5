import LinkRow from "@/components/base/LinkRow";
import WriteError from "@/components/base/WriteError";
import Sheet from "@/components/sheets/Sheet";
import { useSheet } from "@/hooks/useSheet";
import { useUpdateSettingsMutation } from "@/store/settingsApi";

/** A row whose sheet changes the setting `field`. `renderPicker` receives the function that saves a value. */
export default function SettingRow({ field, icon, title, valueText, message, renderPicker }) {
  const [openSheet, sheetProps] = useSheet();
  const [updateSettings, { isError, reset }] = useUpdateSettingsMutation();

  function handleOpen() {
    reset();
    openSheet();
  }

  async function saveValue(value) {
    const { error } = await updateSettings({ [field]: value });
    if (!error) sheetProps.onClose();
  }

  return (
    <>
      <LinkRow icon={icon} title={title} value={valueText} onPress={handleOpen} />
      <Sheet title={title} message={message} {...sheetProps}>
        {isError && <WriteError />}
        {renderPicker(saveValue)}
      </Sheet>
    </>
  );
}
