import { useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { tracePaths } from "../../domain/noise/trace.js";
import useColors from "../../hooks/useColors.js";
import { useAppState } from "../../hooks/useServices.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);

function TracePart({ paths, part, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[part] }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

/** The moving part of the graph. A level redraws it without a render. */
export default function LevelTrace({ width, height }) {
  const { live } = useAppState().noise;
  const colors = useColors();
  const paths = useSharedValue(tracePaths([], width, height));

  useEffect(() => {
    const draw = ({ levelsDb }) => paths.set(tracePaths(levelsDb, width, height));
    draw(live.getState());
    return live.subscribe(draw);
  }, [live, paths, width, height]);

  return (
    <>
      <TracePart paths={paths} part="gaps" fill={colors.down} fillOpacity={0.25} />
      <TracePart paths={paths} part="area" fill={colors.moon} fillOpacity={0.16} />
      <TracePart paths={paths} part="line" fill="none" stroke={colors.moon} strokeWidth={2.5} strokeLinejoin="round" />
    </>
  );
}
