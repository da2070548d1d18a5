import { clsx } from "clsx";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLayout } from "@/hooks/useLayout";

const SHORT_SCREEN_SCALE = 0.65;

/** The illustration, title and optional message that open a page. The title is announced. */
export default function PageIntro({ illustration: Illustration, illustrationWidth = 190, title, message }) {
  const { isShort } = useLayout();
  useAnnouncement(title);
  return (
    <View className="items-center gap-2 px-2 pb-2">
      <Illustration width={isShort ? illustrationWidth * SHORT_SCREEN_SCALE : illustrationWidth} />
      <Heading variant={isShort ? "question" : "title"} className={clsx("mt-1 text-center", !isShort && "max-w-[304px]")}>
        {title}
      </Heading>
      {Boolean(message) && (
        <AppText color="text-muted" className="text-center">
          {message}
        </AppText>
      )}
    </View>
  );
}
