import { useNavigation, useRoute } from "@react-navigation/native";
import BackButton from "../BackButton.js";
import Row from "../Row.js";
import Segmented from "../Segmented.js";
import { KINDS } from "./kinds.js";

const TABS = Object.entries(KINDS).map(([value, { label }]) => ({ value, label }));

/** The last row of each tab's dock. */
export default function MeasureTabBar() {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (
    <Row>
      <BackButton />
      <Segmented
        tabs
        label="Way of measuring"
        options={TABS}
        value={name}
        onChange={(kind) => navigation.navigate(kind)}
        className="flex-1"
      />
    </Row>
  );
}
