import { ScrollView, View } from "react-native";
import useIsShortPhone from "../../../hooks/useIsShortPhone.js";
import Row from "../../Row.js";
import DistanceReadout from "../DistanceReadout.js";
import HeadingReadout from "../HeadingReadout.js";
import TargetReadouts from "../TargetReadouts.js";
import TurnReadout from "../TurnReadout.js";
import Rose from "./Rose.js";

export default function RoseView({ pose, status, notice, aiming, onOpen }) {
  const short = useIsShortPhone();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={short ? "grow gap-1 px-3 py-1" : "grow gap-3 px-3 py-5"}
      alwaysBounceVertical={false}
    >
      <Row className="gap-0">
        <View className="w-[176px] pl-1">
          <HeadingReadout />
        </View>
        {status}
      </Row>
      {notice}
      <Rose pose={pose} />
      {!aiming && (
        <>
          <TurnReadout />
          <DistanceReadout />
          {short && <TargetReadouts onOpen={onOpen} />}
        </>
      )}
    </ScrollView>
  );
}
