const NAMES = ["Pump shed", "North gate", "Stopcock", "Transformer", "Site office", "Church tower", "Borehole"];

/** Places on a spiral around the simulated phone's starting point. */
export function addPlacesSamples(device, scale = 1) {
  const places = Array.from({ length: 50 * scale }, (_, index) => ({
    id: `sample-place-${index}`,
    name: `${NAMES[index % NAMES.length]} ${Math.floor(index / NAMES.length) + 1}`,
    lat: Number((48.14 + (index + 2) * 0.0012 * Math.cos(index * 2.4)).toFixed(5)),
    lon: Number((11.58 + (index + 2) * 0.0018 * Math.sin(index * 2.4)).toFixed(5)),
    createdAt: new Date(device.clock.now()).toISOString(),
  }));
  return device.store.put("places", places);
}
