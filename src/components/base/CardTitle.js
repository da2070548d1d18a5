import Heading from "./Heading";

export default function CardTitle(textProps) {
  return <Heading variant="body" font="semibold" {...textProps} />;
}
