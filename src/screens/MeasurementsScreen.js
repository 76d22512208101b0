import { useState } from "react";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import EmptyState from "../components/EmptyState.js";
import MeasurementRow from "../components/measure/MeasurementRow.js";
import MeasurementSheet from "../components/measure/MeasurementSheet.js";
import RecordList from "../components/RecordList.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useRecords from "../hooks/useRecords.js";
import { useAppState } from "../hooks/useServices.js";

export default function MeasurementsScreen({ navigation }) {
  const { records, status } = useRecords(useAppState().measurements);
  const [chosen, setChosen] = useState(null);

  return (
    <Screen
      title="Measurements"
      scroll={false}
      dock={
        <Row>
          <BackButton />
          <Button label="Measure" icon="resize" tone="primary" wide onPress={() => navigation.goBack()} />
        </Row>
      }
    >
      <RecordList
        records={[...records].reverse()}
        renderRow={(measurement) => <MeasurementRow measurement={measurement} onPress={() => setChosen(measurement)} />}
        empty={
          status === "ready" ? (
            <EmptyState
              icon="resize"
              color="good"
              title="No saved measurements yet"
              text="Measure a length, a distance or an area, and save it with a name."
            />
          ) : null
        }
      />
      {chosen && <MeasurementSheet measurement={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
