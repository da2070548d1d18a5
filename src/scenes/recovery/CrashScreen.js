import { useTranslation } from "react-i18next";
import CrashIllustration from "@assets/illustrations/CrashIllustration";
import Button from "@/components/base/Button";
import SheetProvider from "@/components/sheets/SheetProvider";
import FailurePage from "./FailurePage";

/** The error boundary's fallback. It shows nothing of the error, whose message could hold journal text. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <SheetProvider>
      <FailurePage
        illustration={CrashIllustration}
        title={t("recovery.crashTitle")}
        message={t("recovery.crashMessage")}
        actions={<Button label={t("recovery.crashAction")} onPress={resetErrorBoundary} />}
      />
    </SheetProvider>
  );
}
