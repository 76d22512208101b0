import Banner from "./Banner.js";
import PermissionNotice from "./PermissionNotice.js";

/** Says why the `camera` from useCamera shows no picture, and nothing when it does. */
export default function CameraNotice({ camera, need, ...props }) {
  if (camera.status === "denied") return <PermissionNotice name="camera" need={need} {...props} />;
  if (camera.status === "missing")
    return <Banner tone="caution" title="This phone has no camera" text={need} {...props} />;
  if (camera.status !== "failed") return null;
  return (
    <Banner
      tone="danger"
      title="The camera did not start"
      text="Close any other app that is using it."
      action={{ label: "Try again", run: camera.retry }}
      {...props}
    />
  );
}
