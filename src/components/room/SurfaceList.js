import { View } from "react-native";
import { joinClasses } from "../../utils/joinClasses.js";
import Banner from "../Banner.js";
import EmptyState from "../EmptyState.js";
import RecordList from "../RecordList.js";
import SurfaceRow from "./SurfaceRow.js";

/** The `entries` of reviewSurfaces, with each opening set in under its wall. */
export default function SurfaceList({ entries, header, onPick }) {
  return (
    <RecordList
      records={entries}
      header={<View className="gap-2">{header}</View>}
      renderRow={(entry) => (
        <View className={joinClasses("rounded-card bg-card", entry.surface.parentWallId && "ml-4")}>
          <SurfaceRow entry={entry} onPress={() => onPick(entry.surface)} />
          {entry.caution ? <Banner tone="caution" text={entry.caution} className="mx-2 mb-2 rounded-button" /> : null}
        </View>
      )}
      empty={
        <EmptyState
          icon="cube"
          color="good"
          title="No walls yet"
          text="Add each wall by its width and height, then its doors and windows."
        />
      }
    />
  );
}
