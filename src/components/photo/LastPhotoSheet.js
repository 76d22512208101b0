import { Image, View } from "react-native";
import { formatDateTime } from "../../utils/dates.js";
import Sheet from "../Sheet.js";
import Text from "../Text.js";

export default function LastPhotoSheet({ photo, onClose }) {
  return (
    <Sheet title="Last photo" onClose={onClose}>
      <Text variant="detail" className="px-1">
        {formatDateTime(photo.takenAt)}
      </Text>
      <View className="overflow-hidden rounded-button bg-black">
        <Image
          aria-label="The last photo"
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={{ aspectRatio: 3 / 4 }}
        />
      </View>
    </Sheet>
  );
}
