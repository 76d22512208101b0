import Row from "../../Row.js";
import Text from "../../Text.js";

/** A name, which is cut short if it must be, and a figure, which never is. */
export default function PillLabel({ name, figure, fill, ink, style, testID }) {
  return (
    <Row
      testID={testID}
      className="absolute h-7 max-w-full gap-0 rounded-full px-2.5"
      style={[{ backgroundColor: fill }, style]}
    >
      {/* Drawn last, since a browser gives whatever follows clipped text a layer of its own. */}
      <Text variant="label" numberOfLines={1} className="z-10 shrink" style={{ color: ink }}>
        {name}
      </Text>
      {figure ? <Text variant="label" className="shrink-0" style={{ color: ink }}>{` · ${figure}`}</Text> : null}
    </Row>
  );
}
