import AppText from "./AppText";

export default function Heading(textProps) {
  return <AppText role="heading" variant="heading" {...textProps} />;
}
