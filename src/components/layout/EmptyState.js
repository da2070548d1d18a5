import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import Heading from "@/components/base/Heading";
import { useLayout } from "@/hooks/useLayout";

/** Takes the place of missing content. `action` is optional, and holds the props of a Button. */
export default function EmptyState({ illustration: Illustration, title, message, action }) {
  const { isShort } = useLayout();
  return (
    <View className="items-center gap-1 px-2 py-4">
      <Illustration width={isShort ? 120 : 168} />
      {Boolean(title) && <Heading className="mt-1 text-center">{title}</Heading>}
      <AppText color="text-muted" className="max-w-[300px] text-center">
        {message}
      </AppText>
      {action && <Button variant="secondary" className="mt-3" {...action} />}
    </View>
  );
}
