import Card from "@/components/base/Card";
import CardTitle from "@/components/base/CardTitle";
import MoodPicker from "@/components/mood/MoodPicker";

export default function MoodCard({ title, selectedMood, onSelect }) {
  return (
    <Card>
      <CardTitle>{title}</CardTitle>
      <MoodPicker label={title} selectedMood={selectedMood} onSelect={onSelect} />
    </Card>
  );
}
