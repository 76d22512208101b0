import Button from "../Button.js";

export default function TorchButton({ on, onChange, ...props }) {
  return (
    <Button
      label={on ? "Torch on" : "Torch off"}
      aria-label="Torch"
      role="switch"
      aria-checked={on}
      icon={on ? "flashlight" : "flashlight-outline"}
      tone={on ? "primary" : "plain"}
      className="flex-1"
      onPress={() => onChange(!on)}
      {...props}
    />
  );
}
