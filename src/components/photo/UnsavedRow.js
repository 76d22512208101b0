import { View } from "react-native";
import { useAppState } from "../../hooks/useServices.js";
import useSubmit from "../../hooks/useSubmit.js";
import { formatDayMonth, formatTime } from "../../utils/dates.js";
import Button from "../Button.js";
import ErrorText from "../ErrorText.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Thumbnail from "./Thumbnail.js";

export default function UnsavedRow({ photo, onDelete }) {
  const { photos } = useAppState();
  // The share sheet does not say whether anything was sent, so the photo stays.
  const { submit, error } = useSubmit(
    () => photos.share(photo.id),
    () => {},
  );
  const time = formatTime(photo.takenAt);

  return (
    <View className="gap-1">
      <Row>
        <Thumbnail uri={photo.fileUri} />
        <View className="flex-1 pl-1">
          <Text variant="control">{time}</Text>
          <Text variant="detail">{formatDayMonth(photo.takenAt)}</Text>
        </View>
        <Button label={`Delete the photo of ${time}`} icon="trash" tone="danger" iconOnly onPress={onDelete} />
        <Button label={`Share the photo of ${time}`} icon="share-social" tone="accent" iconOnly onPress={submit} />
      </Row>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}
