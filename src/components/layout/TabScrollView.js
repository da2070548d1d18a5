import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { useChangeEffect } from "@/hooks/useChangeEffect";
import { useTabContentStyle } from "@/hooks/useTabContentStyle";

/** Scrolls to the top when its tab is pressed again, and when `scrollResetKey` changes. */
export default function TabScrollView({ scrollResetKey, children }) {
  const scrollViewRef = useRef(null);
  const contentStyle = useTabContentStyle();

  useScrollToTop(scrollViewRef);
  useChangeEffect(scrollResetKey, () => scrollViewRef.current.scrollTo({ y: 0, animated: false }));

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
