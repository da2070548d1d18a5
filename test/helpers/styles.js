import { processColor, StyleSheet } from "react-native";

function formatHexColor(color) {
  return `#${(processColor(color) & 0xffffff).toString(16).padStart(6, "0").toUpperCase()}`;
}

/** Returns the background colour of the first view in `element` that has one, as "#RRGGBB". */
export function getBackgroundColor(element) {
  const readColor = (node) => StyleSheet.flatten(node.props.style)?.backgroundColor;
  const [view] = element.findAll((node) => node.type === "View" && readColor(node) !== undefined);
  return formatHexColor(readColor(view));
}

/** Returns the flexDirection of the nearest view that contains both elements. */
export function getCommonFlexDirection(first, second) {
  let ancestor = first.parent;
  while (ancestor.type !== "View" || ancestor.findAll((node) => node === second).length === 0) ancestor = ancestor.parent;
  return StyleSheet.flatten(ancestor.props.style).flexDirection ?? "column";
}
