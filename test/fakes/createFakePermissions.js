/** Grants on request, except the names in `denied`. `asked` lists the dialogs that a user would have seen. */
export function createFakePermissions(asked = []) {
  const answer = (name) => ({
    granted: asked.includes(name) && !permissions.denied.includes(name),
    canAsk: !asked.includes(name),
    approximate: name === "location" && permissions.approximate,
  });

  const permissions = {
    asked,
    denied: [],
    approximate: false,
    settingsOpened: 0,
    check: async (name) => answer(name),
    async request(name) {
      asked.push(name);
      return answer(name);
    },
    async openSettings() {
      permissions.settingsOpened += 1;
    },
  };
  return permissions;
}
