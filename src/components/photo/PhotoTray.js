import { useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import useColors from "../../hooks/useColors.js";
import useLastPhoto from "../../hooks/useLastPhoto.js";
import { useAppState } from "../../hooks/useServices.js";
import Touchable from "../Touchable.js";
import LastPhotoSheet from "./LastPhotoSheet.js";
import Thumbnail from "./Thumbnail.js";
import UnsavedButton from "./UnsavedButton.js";

/** The dock's corner where photos land: those that are still unsaved if there are any, and else the last one. */
export default function PhotoTray() {
  const { photos } = useAppState();
  const colors = useColors();
  const unsaved = useStore(photos, (state) => state.unsaved);
  const saving = useStore(photos, (state) => state.savingCount > 0);
  const last = useLastPhoto();
  const [viewed, setViewed] = useState(null);

  useEffect(() => void photos.load(), [photos]);

  if (unsaved.length > 0) return <UnsavedButton unsaved={unsaved} saving={saving} />;
  if (saving) {
    return (
      <View className="h-14 w-14 items-center justify-center rounded-button bg-fill">
        <ActivityIndicator aria-label="Saving the photo" color={colors.action} />
      </View>
    );
  }
  if (!last) return <Thumbnail />;
  return (
    <>
      <Touchable label="Last photo" onPress={() => setViewed(last.uri)}>
        <Thumbnail uri={last.uri} />
      </Touchable>
      {viewed === last.uri && <LastPhotoSheet photo={last} onClose={() => setViewed(null)} />}
    </>
  );
}
