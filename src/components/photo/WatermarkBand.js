import { Text, View } from "react-native";

const TYPE_SHARE = 1 / 28;

/**
 * The `lines` of a watermark along the bottom of a picture of this `size`, on a band dark enough for any background.
 * It is sized by the picture and not by the system's type size, so the viewfinder shows what the photo will.
 */
export default function WatermarkBand({ lines, size }) {
  if (lines.length === 0) return null;
  const fontSize = Math.min(size.width, size.height) * TYPE_SHARE;
  return (
    <View
      testID="watermark"
      aria-hidden
      className="absolute inset-x-0 bottom-0 bg-black/70"
      style={{ paddingHorizontal: fontSize, paddingVertical: fontSize * 0.6 }}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          className="font-semibold text-white"
          style={{ fontSize, lineHeight: fontSize * 1.35 }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}
