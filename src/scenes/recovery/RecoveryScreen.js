import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import EraseIllustration from "@assets/illustrations/EraseIllustration";
import MissingKeyIllustration from "@assets/illustrations/MissingKeyIllustration";
import NewerVersionIllustration from "@assets/illustrations/NewerVersionIllustration";
import NoEncryptionIllustration from "@assets/illustrations/NoEncryptionIllustration";
import OpenFailureIllustration from "@assets/illustrations/OpenFailureIllustration";
import Button from "@/components/base/Button";
import ErrorMessage from "@/components/base/ErrorMessage";
import ConfirmSheet from "@/components/sheets/ConfirmSheet";
import { useSheet } from "@/hooks/useSheet";
import { selectFailureReason } from "@/store/appSlice";
import { eraseAllData, openJournal } from "@/store/startup";
import FailurePage from "./FailurePage";

const FAILURES = {
  keyMissing: { illustration: MissingKeyIllustration, createRetryAction: openJournal, canStartFresh: true },
  openFailed: { illustration: OpenFailureIllustration, createRetryAction: openJournal, canStartFresh: true },
  newerVersion: { illustration: NewerVersionIllustration, createRetryAction: openJournal, canStartFresh: false },
  noEncryption: { illustration: NoEncryptionIllustration, createRetryAction: openJournal, canStartFresh: false },
  eraseFailed: { illustration: EraseIllustration, createRetryAction: eraseAllData, canStartFresh: false },
};

export default function RecoveryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const reason = useSelector(selectFailureReason);
  const [openConfirmSheet, confirmSheetProps] = useSheet();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const { illustration, createRetryAction, canStartFresh } = FAILURES[reason];

  async function handleRetry() {
    setHasRetryFailed(false);
    await dispatch(createRetryAction());
    // A successful retry unmounts this screen.
    setHasRetryFailed(true);
  }

  const actions = (
    <>
      {hasRetryFailed && <ErrorMessage message={t("recovery.retryFailed")} />}
      <Button label={t("common.tryAgain")} onPress={handleRetry} />
      {canStartFresh && <Button variant="danger" label={t("recovery.startFresh")} onPress={openConfirmSheet} />}
    </>
  );

  return (
    <>
      <FailurePage illustration={illustration} title={t(`recovery.${reason}.title`)} message={t(`recovery.${reason}.message`)} actions={actions} />
      <ConfirmSheet
        title={t("recovery.startFreshTitle")}
        message={t("erase.warningMessage")}
        confirmLabel={t("erase.confirm")}
        onConfirm={() => dispatch(eraseAllData())}
        {...confirmSheetProps}
      />
    </>
  );
}
