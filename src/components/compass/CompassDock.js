import { useAim } from "../../hooks/compass/useCompassStores.js";
import useIsShortPhone from "../../hooks/useIsShortPhone.js";
import BackButton from "../BackButton.js";
import Button from "../Button.js";
import Dock from "../Dock.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Touchable from "../Touchable.js";
import TimeRow from "./sky/TimeRow.js";
import TimeScrubber from "./sky/TimeScrubber.js";
import TargetReadouts from "./TargetReadouts.js";
import { selectTargetName, TARGETS } from "./targets.js";

export default function CompassDock({ inCamera, onToggleView, onOpen }) {
  const short = useIsShortPhone();
  const { icon, color } = TARGETS[useAim((aim) => aim.kind)];
  const name = useAim(selectTargetName);
  const body = useAim((aim) => aim.body);
  const day = useAim((aim) => aim.day);

  return (
    <Dock>
      {short ? null : <TargetReadouts onOpen={onOpen} />}
      {day && <TimeScrubber day={day} />}
      {day && <TimeRow onOpen={onOpen} />}
      {body && !day && (
        <Button label="Plan from a saved place" icon="location" tone="accent" onPress={() => onOpen("plan")} />
      )}
      <Row>
        <BackButton />
        <Touchable
          testID="target-picker"
          label={`Point to: ${name}`}
          onPress={() => onOpen("target")}
          className="flex-1 flex-row items-center gap-1.5 rounded-button bg-fill px-2"
        >
          <Icon name={icon} color={color} size={20} />
          <Text variant="label" numberOfLines={2} className="w-0 flex-1">
            {name}
          </Text>
          {short ? null : <Icon name="chevron-up" color="secondary" size={18} />}
        </Touchable>
        <Button label="More" icon="ellipsis-horizontal" iconOnly onPress={() => onOpen("more")} />
        <Button
          testID="view-toggle"
          label={inCamera ? "Show the rose" : "Show the camera"}
          icon={inCamera ? "compass" : "camera"}
          iconOnly
          tone="primary"
          onPress={onToggleView}
        />
      </Row>
    </Dock>
  );
}
