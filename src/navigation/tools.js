import PlacesScreen from "../screens/PlacesScreen.js";

/**
 * Every tool, in Home's order. `id` is its route. `needs` lists the sensors that it is useless without.
 * `routes` holds its further screens by route name.
 */
export const tools = [
  { id: "places", name: "Places", icon: "location", color: "action", needs: [], screen: PlacesScreen },
];
