import Heading from "./Heading";

export default function SectionHeading({ children }) {
  return (
    <Heading variant="detail" font="semibold" color="text-muted" className="-mb-1 px-1 pt-1">
      {children}
    </Heading>
  );
}
