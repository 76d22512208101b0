import { FlatList } from "react-native";

/** Records of any number: only the rows near the screen are drawn. `empty` shows when there are none. */
export default function RecordList({ records, renderRow, header, empty }) {
  return (
    <FlatList
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ flexGrow: 1, gap: 8 }}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      tabIndex={0}
    />
  );
}
