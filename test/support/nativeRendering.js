// Imported by every test that renders: gives components their real native styles.
import { configure } from "@testing-library/react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
injectData(JSON.parse(process.env.NATIVE_STYLES));
