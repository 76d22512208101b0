import { createDrawerNavigator } from "@react-navigation/drawer";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import NoticeStack from "../components/NoticeStack.js";
import WatermarkStage from "../components/photo/WatermarkStage.js";
import useColors from "../hooks/useColors.js";
import ToolDrawer from "./ToolDrawer.js";
import ToolStack from "./ToolStack.js";

const Drawer = createDrawerNavigator();

export default function AppNavigator() {
  const { background, card } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card } }}
      documentTitle={{ enabled: false }}
    >
      <Drawer.Navigator
        drawerContent={(props) => <ToolDrawer {...props} />}
        // An edge swipe would fight the system's Back gesture and the time scrubber.
        screenOptions={{
          headerShown: false,
          drawerPosition: "right",
          drawerType: "front",
          drawerStyle: { width: 300 },
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="tools" component={ToolStack} />
      </Drawer.Navigator>
      <NoticeStack />
      <WatermarkStage />
    </NavigationContainer>
  );
}
