import EraseForm from "@/components/privacy/EraseForm";

export default function EraseScreen({ navigation }) {
  return <EraseForm onBack={navigation.goBack} />;
}
