import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { FACES, isFlat } from "../../domain/level/faces.js";
import useColors from "../../hooks/useColors.js";
import { useAppState } from "../../hooks/useServices.js";
import { clamp } from "../../utils/numbers.js";
import Row from "../Row.js";
import FlatDial from "./FlatDial.js";
import LevelAdvice from "./LevelAdvice.js";
import LevelFigure from "./LevelFigure.js";
import OffsetPill from "./OffsetPill.js";
import UprightDial from "./UprightDial.js";

// The figure above the dial and the advice below it.
const WORDS_HEIGHT = 104;

/** The figure, dial and advice. The app is locked to portrait, so they turn to suit the edge that is down. */
export default function LevelGauge({ face, anglesDeg }) {
  const { level } = useAppState();
  const colors = useColors();
  const isLevel = useStore(level, ({ readout }) => Boolean(readout?.isLevel));
  const zeroed = useStore(level, ({ zeros }) => face in zeros);
  const [room, setRoom] = useState({ width: 0, height: 0 });

  const { turnDeg } = FACES[face];
  const [width, height] = turnDeg % 180 ? [room.height, room.width] : [room.width, room.height];
  const size = clamp(height - WORDS_HEIGHT, 0, width);
  const Dial = isFlat(face) ? FlatDial : UprightDial;

  return (
    <View
      testID="level-gauge"
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {width > 0 && (
        <View
          testID={`level-on-${face}`}
          className="absolute items-center justify-evenly"
          style={{ width, height, transform: [{ rotate: `${turnDeg}deg` }] }}
        >
          <Row className="justify-between self-stretch px-2">
            <LevelFigure isLevel={isLevel} />
            <OffsetPill face={face} zeroed={zeroed} />
          </Row>
          <View aria-hidden style={{ width: size, height: size }}>
            <Dial anglesDeg={anglesDeg} size={size} isLevel={isLevel} tint={isLevel ? colors.good : colors.action} />
          </View>
          <LevelAdvice zeroed={zeroed} />
        </View>
      )}
    </View>
  );
}
