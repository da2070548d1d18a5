import { useState } from "react";
import EntryFallbackScreen from "@/components/entries/EntryFallbackScreen";
import { useServices } from "@/hooks/useServices";
import { useGetEntrySnapshotQuery } from "@/store/entriesApi";
import Wizard from "./wizard/Wizard";

/** Without an `id` parameter the wizard starts a new draft. An optional `step` selects the first step shown. */
export default function WizardScreen({ route }) {
  const { id, step } = route.params ?? {};
  const { crypto } = useServices();
  const [newDraftId] = useState(crypto.createId);
  const recordQuery = useGetEntrySnapshotQuery({ kind: "record", id, routeKey: route.key }, { skip: !id });

  // Null data is not a missing entry here: it is a draft whose first write failed, which the store still holds.
  if (id && recordQuery.data === undefined) return <EntryFallbackScreen entryQuery={recordQuery} />;
  return <Wizard id={id ?? newDraftId} record={recordQuery.data} initialStep={step} />;
}
