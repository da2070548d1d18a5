import { useTranslation } from "react-i18next";
import Button from "@/components/base/Button";

export default function MoreEntriesButton({ entriesQuery }) {
  const { t } = useTranslation();
  if (!entriesQuery.hasNextPage) return null;
  return <Button variant="secondary" label={t("common.showMore")} onPress={entriesQuery.fetchNextPage} />;
}
