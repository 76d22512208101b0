import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import TapeScreen from "./TapeScreen.js";
import WalkScreen from "./WalkScreen.js";

const Tabs = createMaterialTopTabNavigator();

/** One tab for each kind of Measurement. Each draws the tab bar in its own dock, so the navigator draws none. */
export default function MeasureScreen() {
  return (
    <Tabs.Navigator
      tabBar={() => null}
      backBehavior="none"
      // A gloved tap on the picture easily becomes a swipe.
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      <Tabs.Screen name="ar" component={TapeScreen} />
      <Tabs.Screen name="gpsDistance" component={WalkScreen} />
      <Tabs.Screen name="gpsArea" component={WalkScreen} />
    </Tabs.Navigator>
  );
}
