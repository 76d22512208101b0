import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../components/Button.js";
import ToolGrid from "../components/home/ToolGrid.js";
import RunningTimerCard from "../components/jobs/RunningTimerCard.js";
import RunningLogRow from "../components/noise/RunningLogRow.js";
import Row from "../components/Row.js";
import Text from "../components/Text.js";
import useNow from "../hooks/useNow.js";
import useToolList from "../hooks/useToolList.js";
import { formatLongDay, MINUTE_MS } from "../utils/dates.js";

export default function HomeScreen({ navigation, tools }) {
  const insets = useSafeAreaInsets();
  const listed = useToolList(tools);
  const nowMs = useNow(MINUTE_MS);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView className="flex-1" contentContainerClassName="gap-3 px-3 pb-2 pt-6">
        <Row className="items-start pl-2">
          <View className="flex-1 gap-1">
            <Text variant="title" role="heading">
              Thumbrule
            </Text>
            <Text variant="control" className="font-medium text-secondary">
              {formatLongDay(nowMs)}
            </Text>
          </View>
          <Button label="All tools" icon="menu" iconOnly className="bg-card" onPress={() => navigation.openDrawer()} />
        </Row>
        <RunningTimerCard />
        <RunningLogRow />
      </ScrollView>
      <ToolGrid tools={listed} onOpen={(id) => navigation.navigate(id)} />
    </View>
  );
}
