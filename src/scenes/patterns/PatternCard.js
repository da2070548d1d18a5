import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import Heading from "@/components/base/Heading";

export default function PatternCard({ title, description, children }) {
  return (
    <Card>
      <View className="gap-0.5">
        <Heading>{title}</Heading>
        {Boolean(description) && (
          <AppText variant="detail" color="text-muted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
