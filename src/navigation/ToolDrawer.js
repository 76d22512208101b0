import { useDrawerStatus } from "@react-navigation/drawer";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../components/Button.js";
import ListRow from "../components/ListRow.js";
import Text from "../components/Text.js";
import useToolList from "../hooks/useToolList.js";
import { tools } from "./tools.js";

export default function ToolDrawer({ navigation }) {
  const insets = useSafeAreaInsets();
  const listed = useToolList(tools);
  const closed = useDrawerStatus() === "closed";
  if (closed) return null;

  return (
    <View
      testID="drawer"
      className="flex-1 gap-2 px-3"
      style={{ paddingTop: insets.top + 16, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <Text variant="title" role="heading" className="px-2">
        Tools
      </Text>
      <ScrollView contentContainerClassName="grow justify-end gap-1.5">
        {listed.map((tool) => (
          <ListRow
            key={tool.id}
            inset
            icon={tool.icon}
            color={tool.color}
            title={tool.name}
            detail={tool.unavailable}
            disabled={Boolean(tool.unavailable)}
            onPress={() => {
              navigation.navigate("tools", { screen: tool.id, initial: false });
              navigation.closeDrawer();
            }}
          />
        ))}
      </ScrollView>
      <Button label="Close" onPress={() => navigation.closeDrawer()} />
    </View>
  );
}
