/**
 * Runs in the page, so it can use nothing from outside itself. Reads a picture's pixels, and returns its size, the
 * `colors` at `points` (shares of its width and height), and the `lines` of white writing on the dark band at its foot.
 * Each line is read by drawing the `candidates` in the app's typeface: it is the one that fits it, or else null.
 */
export async function inspectPhoto({ uri, candidates = [], points = [] }) {
  const GRID = { rows: 24, columnsPerLetter: 12 };
  const MIN_FIT = 0.6;

  const createPen = (width, height) =>
    new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });

  /** The boxes around each run of rows that hold white, from the top. */
  function findWriting(pen, fromY = 0) {
    const { data, width, height } = pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height);
    const boxes = [];
    for (let y = fromY; y < height; y++) {
      for (let x = 0, at = y * width * 4; x < width; x++, at += 4) {
        if (data[at] < 190 || data[at + 1] < 190 || data[at + 2] < 190) continue;
        if (!(boxes.at(-1)?.bottom >= y - 1)) boxes.push({ top: y, left: x, right: x });
        const box = boxes.at(-1);
        Object.assign(box, { bottom: y, left: Math.min(box.left, x), right: Math.max(box.right, x) });
      }
    }
    return boxes;
  }

  function toGrid(pen, { left, top, right, bottom }, columns) {
    const small = Object.assign(createPen(columns, GRID.rows), { imageSmoothingQuality: "high" });
    small.drawImage(pen.canvas, left, top, right - left + 1, bottom - top + 1, 0, 0, columns, GRID.rows);
    const greens = small.getImageData(0, 0, columns, GRID.rows).data.filter((_, index) => index % 4 === 1);
    return [...greens].map((green) => Math.max(0, green - 80));
  }

  /** The overlap of the ink in the worst letter-wide slice, so that one wrong digit is no fit. */
  function fit(pen, box, text) {
    const model = Object.assign(createPen(text.length * 100, 200), { font: "100px Barlow_600SemiBold" });
    model.fillRect(0, 0, model.canvas.width, 200);
    model.fillStyle = "white";
    model.fillText(text, 10, 130);
    const columns = text.length * GRID.columnsPerLetter;
    const [seen, drawn] = [toGrid(pen, box, columns), toGrid(model, findWriting(model)[0], columns)];
    const slices = Array.from(text, () => ({ both: 2000, either: 2000 }));
    seen.forEach((ink, index) => {
      const slice = slices[Math.floor((index % columns) / GRID.columnsPerLetter)];
      slice.both += Math.min(ink, drawn[index]);
      slice.either += Math.max(ink, drawn[index]);
    });
    return Math.min(...slices.map(({ both, either }) => both / either));
  }

  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = picture;
  const pen = createPen(width, height);
  pen.drawImage(picture, 0, 0);
  const colorAt = (x, y) => [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)];

  let bandTop = height;
  while (bandTop > height / 2 && Math.max(...colorAt(4, bandTop - 1)) < 100) bandTop--;
  const lines = findWriting(pen, bandTop + 4).map((box) => {
    const [best] = candidates.map((text) => ({ text, fit: fit(pen, box, text) })).sort((a, b) => b.fit - a.fit);
    return best?.fit >= MIN_FIT ? best.text : null;
  });
  return { width, height, lines, colors: points.map(([x, y]) => colorAt(x * width, y * height)) };
}
