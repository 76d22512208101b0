import { useEffect } from "react";
import { useStore } from "zustand";

/** A collection's `{ records, status }`, read from storage when first needed. */
export default function useRecords(collection) {
  useEffect(() => {
    if (collection.getState().status !== "ready") collection.load();
  }, [collection]);

  return {
    records: useStore(collection, (state) => state.records),
    status: useStore(collection, (state) => state.status),
  };
}
