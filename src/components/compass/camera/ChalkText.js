import { joinClasses } from "../../../utils/joinClasses.js";
import Text from "../../Text.js";

/** A small label that reads over any picture. */
export default function ChalkText({ className, ...props }) {
  return (
    <Text
      variant="label"

      className={joinClasses("rounded-md bg-black/55 px-1 text-white", className)}
      {...props}
    />
  );
}
