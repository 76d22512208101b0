import { KeyboardAvoidingView } from "react-native";
import CrashGuard from "../components/CrashGuard.js";
import SheetHost from "../components/SheetHost.js";

/** What surrounds every screen: room for the keyboard, a layer for sheets, and a way home after a crash. */
export default function ScreenFrame({ navigation, children }) {
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <CrashGuard onLeave={() => navigation.popTo("home")}>
        <SheetHost>{children}</SheetHost>
      </CrashGuard>
    </KeyboardAvoidingView>
  );
}
