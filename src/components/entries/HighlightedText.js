import { Text } from "react-native";
import AppText from "@/components/base/AppText";
import { splitByMatches } from "@/utils/search";

export default function HighlightedText({ text, terms, ...textProps }) {
  if (terms.length === 0) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} className="bg-mood-3 font-semibold text-on-mood">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
