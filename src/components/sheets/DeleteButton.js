import Trash from "lucide-react-native/icons/trash-2";
import Button from "@/components/base/Button";
import { useSheet } from "@/hooks/useSheet";
import ConfirmSheet from "./ConfirmSheet";

/** A button that calls `onConfirm` after a confirmation with `title` and `message`. */
export default function DeleteButton({ label, ...confirmProps }) {
  const [openSheet, sheetProps] = useSheet();
  return (
    <>
      <Button variant="dangerText" icon={Trash} label={label} onPress={openSheet} className="self-center" />
      <ConfirmSheet {...confirmProps} {...sheetProps} />
    </>
  );
}
