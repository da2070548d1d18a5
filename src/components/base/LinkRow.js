import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useLayout } from "@/hooks/useLayout";
import { joinLabels } from "@/utils/labels";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import RowText from "./RowText";
import Touchable from "./Touchable";

/** A row that opens a screen or a sheet. In a compact layout its `value` moves under the title. */
export default function LinkRow({ icon, title, description, value, color, onPress }) {
  const { isCompact } = useLayout();
  return (
    <Touchable label={joinLabels(title, description, value)} onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-2">
      <IconTile icon={icon} color={color} />
      <RowText title={title} description={isCompact ? (value ?? description) : description} color={color} />
      {!isCompact && Boolean(value) && <AppText color="text-muted">{value}</AppText>}
      <Icon icon={ChevronRight} color="text-muted" size={18} />
    </Touchable>
  );
}
