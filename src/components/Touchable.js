import { Pressable } from "react-native";
import { useDevice } from "../hooks/useServices.js";
import { joinClasses } from "../utils/joinClasses.js";

/** The base of every control: at least 56 pt each way, dimmed while pressed, with a light haptic. */
export default function Touchable({ label, role = "button", disabled, onPress, className, ...props }) {
  const { haptics } = useDevice();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        haptics.press();
        onPress(event);
      }}
      className={joinClasses("min-h-14 min-w-14 active:opacity-60", disabled && "opacity-40", className)}
      {...props}
    />
  );
}
