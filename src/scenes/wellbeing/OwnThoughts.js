import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import MoreEntriesButton from "@/components/entries/MoreEntriesButton";
import ThoughtComparison from "@/components/entries/ThoughtComparison";
import QueryResult from "@/components/layout/QueryResult";
import { useFormatters } from "@/hooks/useFormatters";
import { useListEntriesInfiniteQuery } from "@/store/entriesApi";

const PAGE_SIZE = 5;

/** The balanced thoughts of the completed records that name `trap`, newest first. */
export default function OwnThoughts({ trap }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const recordsQuery = useListEntriesInfiniteQuery({ kind: "record", status: "complete", trap, pageSize: PAGE_SIZE });

  function renderRecords({ pages }) {
    const records = pages.flatMap((page) => page.entries);
    if (records.length === 0) return <AppText color="text-muted">{t("guide.ownThoughtsEmpty")}</AppText>;
    return (
      <>
        {records.map((record) => (
          <ThoughtComparison key={record.id} record={record} dateText={formatRelativeDay(record.entryDate, "short")} />
        ))}
        <MoreEntriesButton entriesQuery={recordsQuery} />
      </>
    );
  }

  return <QueryResult queries={[recordsQuery]}>{renderRecords}</QueryResult>;
}
