import BackButton from "../components/BackButton.js";
import Card from "../components/Card.js";
import CoordinateActions from "../components/navigate/CoordinateActions.js";
import CoordinateEntry from "../components/navigate/CoordinateEntry.js";
import RoutePreview from "../components/navigate/RoutePreview.js";
import PositionNotice from "../components/PositionNotice.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useGps from "../hooks/useGps.js";
import useIsTyping from "../hooks/useIsTyping.js";

export default function NavigateScreen({ navigation }) {
  const typing = useIsTyping();
  useGps();

  return (
    <Screen
      title="Navigate"
      dock={
        <Row>
          <BackButton />
          <CoordinateActions onGo={() => navigation.popTo("compass")} />
        </Row>
      }
    >
      {typing ? null : <PositionNotice need="Distance and bearing need your position. You can still save the place." />}
      {typing ? null : <RoutePreview />}
      <Card className="mt-auto p-3">
        <CoordinateEntry />
      </Card>
    </Screen>
  );
}
