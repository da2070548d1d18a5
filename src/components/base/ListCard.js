import { clsx } from "clsx";
import { Children, Fragment } from "react";
import { View } from "react-native";
import { CARD_CLASSES } from "./Card";
import Divider from "./Divider";

/** A card with a divider between its children. */
export default function ListCard({ children }) {
  return (
    <View className={clsx(CARD_CLASSES, "px-4 py-1")}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
