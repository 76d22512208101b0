import CompassScreen from "../screens/CompassScreen.js";
import NavigateScreen from "../screens/NavigateScreen.js";
import JobScreen from "../screens/JobScreen.js";
import JobsScreen from "../screens/JobsScreen.js";
import MeasurementsScreen from "../screens/MeasurementsScreen.js";
import MeasureScreen from "../screens/MeasureScreen.js";
import NoiseLogsScreen from "../screens/NoiseLogsScreen.js";
import NoiseScreen from "../screens/NoiseScreen.js";
import LevelScreen from "../screens/LevelScreen.js";
import LightScreen from "../screens/LightScreen.js";
import MagnifierScreen from "../screens/MagnifierScreen.js";
import PlacesScreen from "../screens/PlacesScreen.js";
import RoomListScreen from "../screens/RoomListScreen.js";
import RoomScanScreen from "../screens/RoomScanScreen.js";
import RoomSurveyScreen from "../screens/RoomSurveyScreen.js";
import SettingsScreen from "../screens/SettingsScreen.js";

/**
 * Every tool, in Home's order. `id` is its route. `needs` lists the sensors that it is useless without.
 * `routes` holds its further screens by route name. With `neverFirst` it does not count as the last-used tool.
 */
export const tools = [
  {
    id: "compass",
    name: "Compass",
    icon: "compass",
    color: "action",
    needs: ["magnetometer", "accelerometer"],
    screen: CompassScreen,
  },
  { id: "navigate", name: "Navigate", icon: "navigate", color: "action", needs: ["gps"], screen: NavigateScreen },
  { id: "places", name: "Places", icon: "location", color: "action", needs: [], screen: PlacesScreen },
  {
    id: "measure",
    name: "Measure",
    icon: "resize",
    color: "good",
    needs: [],
    screen: MeasureScreen,
    routes: { measurements: MeasurementsScreen },
  },
  { id: "level", name: "Level", icon: "locate", color: "good", needs: ["accelerometer"], screen: LevelScreen },
  {
    id: "room",
    name: "Room survey",
    icon: "cube",
    color: "good",
    needs: [],
    screen: RoomListScreen,
    routes: { roomScan: RoomScanScreen, roomSurvey: RoomSurveyScreen },
  },
  { id: "jobs", name: "Jobs", icon: "time", color: "moon", needs: [], screen: JobsScreen, routes: { job: JobScreen } },
  {
    id: "noise",
    name: "Noise meter",
    icon: "pulse",
    color: "moon",
    needs: ["microphone"],
    screen: NoiseScreen,
    routes: { noiseLogs: NoiseLogsScreen },
  },
  { id: "light", name: "Light & Photo", icon: "flashlight", color: "sun-ink", needs: ["camera"], screen: LightScreen },
  { id: "magnifier", name: "Magnifier", icon: "search", color: "sun-ink", needs: ["camera"], screen: MagnifierScreen },
  {
    id: "settings",
    name: "Settings",
    icon: "settings",
    color: "secondary",
    needs: [],
    screen: SettingsScreen,
    neverFirst: true,
  },
];
