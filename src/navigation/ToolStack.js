import { useDrawerStatus } from "@react-navigation/drawer";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { View } from "react-native";
import { useAppState } from "../hooks/useServices.js";
import HomeScreen from "../screens/HomeScreen.js";
import ScreenFrame from "./ScreenFrame.js";
import { tools } from "./tools.js";

const Stack = createNativeStackNavigator();
const routes = tools.flatMap((tool) => Object.entries({ [tool.id]: tool.screen, ...tool.routes }));

export default function ToolStack() {
  const { settings } = useAppState();
  const covered = useDrawerStatus() === "open";

  function rememberTool(id) {
    const pinned = tools.some((tool) => tool.id === id && !tool.neverFirst);
    if (pinned && settings.get("lastTool") !== id) settings.set("lastTool", id);
  }

  return (
    <View className="flex-1" aria-hidden={covered} inert={covered} collapsable={false}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenFrame {...props} />}
        screenListeners={({ route }) => ({ focus: () => rememberTool(route.name) })}
      >
        <Stack.Screen name="home">
          {({ navigation }) => <HomeScreen navigation={navigation} tools={tools} />}
        </Stack.Screen>
        {routes.map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </View>
  );
}
