import Svg, { Path } from "react-native-svg";

/** Points up. */
export default function Arrow({ size, fill, rim = fill }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Path d="M0 -46 27 33 0 17 -27 33Z" fill={fill} stroke={rim} strokeWidth={4} strokeLinejoin="round" />
    </Svg>
  );
}
