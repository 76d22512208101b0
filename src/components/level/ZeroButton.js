import { useRef } from "react";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";

/** A press rocks the phone on its camera bump, so the zero is the tilt at the finger's first touch. */
export default function ZeroButton({ disabled }) {
  const { level } = useAppState();
  const atTouch = useRef(null);
  return (
    <Button
      label="Zero here (temporary)"
      tone="primary"
      wide
      disabled={disabled}
      onPressIn={() => {
        atTouch.current = level.peek();
      }}
      onPress={() => {
        level.zeroHere(atTouch.current);
        atTouch.current = null;
      }}
    />
  );
}
