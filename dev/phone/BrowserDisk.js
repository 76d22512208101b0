const PREFIX = "disk:";

/** The simulated phone's storage: a Map that localStorage carries over a reload. */
export class BrowserDisk extends Map {
  constructor() {
    super();
    for (const [key, text] of Object.entries(localStorage)) {
      if (key.startsWith(PREFIX)) super.set(key.slice(PREFIX.length), text);
    }
  }

  set(key, text) {
    localStorage.setItem(PREFIX + key, text);
    return super.set(key, text);
  }

  delete(key) {
    localStorage.removeItem(PREFIX + key);
    return super.delete(key);
  }
}
