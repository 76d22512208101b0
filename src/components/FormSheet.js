import { useState } from "react";
import { View } from "react-native";
import useSubmit from "../hooks/useSubmit.js";
import Button from "./Button.js";
import ConfirmSheet from "./ConfirmSheet.js";
import ErrorText from "./ErrorText.js";
import Row from "./Row.js";
import Sheet from "./Sheet.js";

/**
 * A sheet of fields. It closes when `onSubmit` succeeds (see useSubmit), and otherwise keeps what was typed.
 * While `dirty`, closing it asks first.
 */
export default function FormSheet({
  title,
  submitLabel = "Save",
  tone = "primary",
  canSubmit = true,
  dirty,
  onSubmit,
  onClose,
  children,
}) {
  const { submit, error } = useSubmit(onSubmit, onClose);
  const [asking, setAsking] = useState(false);
  const leave = () => (dirty ? setAsking(true) : onClose());

  return (
    <>
      <Sheet
        title={title}
        onClose={leave}
        footer={
          <View className="flex-1 gap-2">
            <ErrorText>{error}</ErrorText>
            <Row>
              <Button label="Cancel" wide onPress={leave} />
              <Button label={submitLabel} tone={tone} wide disabled={!canSubmit} onPress={submit} />
            </Row>
          </View>
        }
      >
        {children}
      </Sheet>
      {asking && (
        <ConfirmSheet
          title="Discard your changes?"
          text="What you entered has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
