import useSubmit from "../hooks/useSubmit.js";
import Button from "./Button.js";
import ErrorText from "./ErrorText.js";
import Sheet from "./Sheet.js";
import Text from "./Text.js";

/** Asks before `onConfirm`, and closes once that has resolved without an `error`. */
export default function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel = "Cancel",
  tone = "destructive",
  onConfirm,
  onClose,
}) {
  const { submit, error } = useSubmit(onConfirm, onClose);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={cancelLabel} wide onPress={onClose} />
          <Button label={confirmLabel} tone={tone} wide onPress={submit} />
        </>
      }
    >
      <Text className="px-1">{text}</Text>
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}
