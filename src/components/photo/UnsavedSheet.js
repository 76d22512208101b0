import { useState } from "react";
import usePermission from "../../hooks/usePermission.js";
import { useAppState } from "../../hooks/useServices.js";
import useSubmit from "../../hooks/useSubmit.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ErrorText from "../ErrorText.js";
import PermissionNotice from "../PermissionNotice.js";
import RecordList from "../RecordList.js";
import Sheet from "../Sheet.js";
import Text from "../Text.js";
import UnsavedRow from "./UnsavedRow.js";

/** The photos that did not reach the gallery, to try again, share or delete. */
export default function UnsavedSheet({ unsaved, saving, onClose }) {
  const { photos } = useAppState();
  const denied = usePermission("photos") === "denied";
  const { submit, error } = useSubmit(photos.retry, onClose);
  const [idToDelete, setIdToDelete] = useState(null);

  if (idToDelete) {
    return (
      <ConfirmSheet
        title="Delete this photo?"
        text="It is not in the gallery, and cannot be brought back."
        confirmLabel="Delete"
        onConfirm={() => photos.remove(idToDelete)}
        onClose={() => setIdToDelete(null)}
      />
    );
  }
  return (
    <Sheet
      title="Unsaved photos"
      scroll={false}
      onClose={onClose}
      action={
        <Button
          label={saving ? "Saving…" : "Try again"}
          tone="primary"
          wide
          disabled={saving || denied}
          onPress={submit}
        />
      }
    >
      <RecordList
        records={unsaved}
        header={
          denied ? (
            <PermissionNotice name="photos" need="Thumbrule needs it to put these photos in your gallery." />
          ) : (
            <Text variant="detail" className="px-1">
              Thumbrule keeps them until they are in the gallery.
            </Text>
          )
        }
        renderRow={(photo) => <UnsavedRow photo={photo} onDelete={() => setIdToDelete(photo.id)} />}
      />
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}
