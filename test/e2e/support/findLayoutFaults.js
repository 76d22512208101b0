/** Runs in the page, so it can use nothing from outside itself. Lists what breaks the one-hand rules on the top layer. */
export function findLayoutFaults() {
  const CONTROLS =
    "button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=slider], [role=checkbox]";
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]"),
    );
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const boxOf = (element) => element.getBoundingClientRect();

  /** The part of an element that is not scrolled out of view. */
  function inView(element) {
    let { left, top, right, bottom } = boxOf(element);
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const window = boxOf(parent);
      if (overflowX === "auto") [left, right] = [Math.max(left, window.left), Math.min(right, window.right)];
      if (overflowY === "auto") [top, bottom] = [Math.max(top, window.top), Math.min(bottom, window.bottom)];
    }
    return { element, left, top, right, bottom };
  }

  const faults = [];
  for (const control of shown(CONTROLS)) {
    const { width, height } = boxOf(control);
    if (Math.min(width, height) < 55.5) faults.push(`under 56 pt: ${nameOf(control)} (${width}×${height})`);
  }
  for (const dock of shown("[data-testid=dock]")) {
    if (boxOf(dock).top < innerHeight * 0.6 - 0.5)
      faults.push(`the dock starts at ${boxOf(dock).top}, above the bottom 40%`);
  }
  for (const sheet of shown("[role=dialog]")) {
    if (boxOf([...sheet.querySelectorAll(CONTROLS)].at(-1)).top < innerHeight * 0.6)
      faults.push("a sheet's last button is out of reach");
  }
  for (const tile of shown("[data-testid^=tool-]")) {
    if (boxOf(tile).top < innerHeight / 2) faults.push(`above the lower half: ${nameOf(tile)}`);
  }

  const parts = shown(`${CONTROLS}, [dir=auto]`)
    // The drawer's backdrop lies under the whole drawer.
    .filter((element) => element.ariaLabel !== "Close drawer")
    .map(inView)
    .filter(({ left, top, right, bottom }) => right > left && bottom > top);
  parts.forEach((a, index) => {
    if (a.left < -1 || a.top < -1 || a.right > innerWidth + 1 || a.bottom > innerHeight + 1)
      faults.push(`off screen: ${nameOf(a.element)}`);
    // A user's long name may end in an ellipsis; the app's own short words may not.
    const cut = a.element.dir === "auto" && a.element.scrollWidth > a.element.clientWidth + 1;
    if (cut && a.element.textContent && a.element.textContent.length < 30) faults.push(`cut off: ${nameOf(a.element)}`);
    const clamped =
      getComputedStyle(a.element).webkitLineClamp !== "none" && a.element.scrollHeight > a.element.clientHeight + 8;
    if (clamped && a.element.textContent.length < 80) faults.push(`last lines cut off: ${nameOf(a.element)}`);
    for (const b of parts.slice(index + 1)) {
      const overlap = Math.min(
        Math.min(a.right, b.right) - Math.max(a.left, b.left),
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
      );
      if (overlap > 1.5 && !a.element.contains(b.element))
        faults.push(`overlap: ${nameOf(a.element)} and ${nameOf(b.element)}`);
    }
  });
  return faults;
}
