import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** An inline error. Draws nothing without a message. */
export default function ErrorText({ children }) {
  if (!children) return null;
  return (
    <Row role="alert" aria-live="polite" className="items-start gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" size={18} />
      <Text variant="detail" className="flex-1 text-danger">
        {children}
      </Text>
    </Row>
  );
}
