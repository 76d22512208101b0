import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import useColors from "./src/hooks/useColors.js";
import { ServicesContext } from "./src/hooks/useServices.js";
import AppNavigator from "./src/navigation/AppNavigator.js";

export default function App({ device, state }) {
  const colors = useColors();
  const [fontsLoaded, fontError] = useFonts({ Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold, ...Ionicons.font });
  const settingsRead = useStore(state.settings, (settings) => settings.status !== "loading");
  const sensorsKnown = useStore(state.phone, (phone) => phone.missing !== null);

  useEffect(() => {
    state.settings.load();
    state.phone.load();
  }, [state]);

  return (
    <ServicesContext value={{ device, state }}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          {(fontsLoaded || fontError) && settingsRead && sensorsKnown ? <AppNavigator /> : null}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
