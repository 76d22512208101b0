import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAppState } from "../hooks/useServices.js";
import Banner from "./Banner.js";

const BRIEF_MS = 3000;

/** Shows the newest of `state.notices` at the top of the display. Dismissing it uncovers the one before. */
export default function NoticeStack() {
  const { notices, phone } = useAppState();
  const insets = useSafeAreaInsets();
  const notice = useStore(notices, (state) => state.shown.at(-1));
  const foreground = useStore(phone, (status) => status.foreground);

  // A brief notice that comes as the app leaves waits for the user's return.
  useEffect(() => {
    if (!notice || !foreground) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    if (!notice.brief) return;
    const timer = setTimeout(() => notices.dismiss(notice.id), BRIEF_MS);
    return () => clearTimeout(timer);
  }, [foreground, notice, notices]);

  if (!notice) return null;
  return (
    <View
      testID="notice"
      className="absolute inset-x-2 rounded-card"
      style={{
        top: insets.top + 8,
        boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)",
        pointerEvents: notice.brief ? "none" : "auto",
      }}
    >
      <Banner {...notice} onDismiss={notice.brief ? null : () => notices.dismiss(notice.id)} />
    </View>
  );
}
