import "../global.css";
import "./workbench.css";
import { registerRootComponent } from "expo";
import App from "../App.js";
import { createAppState } from "../src/state/createAppState.js";
import BarePhone from "./BarePhone.js";
import { createSimulatedPhone } from "./phone/createSimulatedPhone.js";
import Workbench from "./Workbench.js";

const phone = createSimulatedPhone();
const state = createAppState(phone.device);
state.reminder.registerHandlers();
const bare = new URLSearchParams(location.search).get("bare");
window.phone = phone;

registerRootComponent(function Simulator() {
  return (
    <Workbench phone={phone}>
      {bare ? (
        <BarePhone device={phone.device} withCamera={bare === "camera"} />
      ) : (
        <App device={phone.device} state={state} />
      )}
    </Workbench>
  );
});
