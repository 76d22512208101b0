import { useDevice } from "../hooks/useServices.js";
import Banner from "./Banner.js";

const TITLES = {
  camera: "Camera access is off",
  location: "Location access is off",
  backgroundLocation: "Background location is off",
  microphone: "Microphone access is off",
  notifications: "Notifications are off",
  photos: "Photo access is off",
};

/** Explains a denied permission and offers the phone's settings. `need` is a sentence on what the tool needs it for. */
export default function PermissionNotice({ name, need, ...props }) {
  const { permissions } = useDevice();
  return (
    <Banner
      tone="caution"
      title={TITLES[name]}
      text={need}
      action={{ label: "Open settings", run: permissions.openSettings }}
      {...props}
    />
  );
}
