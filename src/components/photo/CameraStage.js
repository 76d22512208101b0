import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CameraNotice from "../CameraNotice.js";
import Dock from "../Dock.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

const styles = StyleSheet.create({ letSwipesThrough: { pointerEvents: "box-none" } });

/**
 * The screen of a camera tool, dark in both themes. `backdrop` fills the display and `children` the room above the
 * dock. Over them float the title with its `detail`, a `notice`, and why the `camera` shows nothing, with its `need`.
 */
export default function CameraStage({ title, detail, camera, need, backdrop, notice, dock, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      {backdrop}
      <View className="m-2 flex-1" style={styles.letSwipesThrough}>
        {children}
        <View className="absolute inset-0 gap-2 pt-2" style={styles.letSwipesThrough}>
          <Row className="self-center rounded-full bg-black/75 px-4 py-1.5">
            <Text variant="heading" role="heading" className="text-white">
              {title}
            </Text>
            {detail ? (
              <Text variant="label" aria-live="polite" className="font-medium text-white">
                {detail}
              </Text>
            ) : null}
          </Row>
          {notice}
          {camera.status !== "ready" && (
            <View className="flex-1 items-center justify-center">
              <Icon name="camera-outline" color="down" size={48} />
            </View>
          )}
          <CameraNotice camera={camera} need={need} />
        </View>
      </View>
      <Dock>{dock}</Dock>
    </View>
  );
}
