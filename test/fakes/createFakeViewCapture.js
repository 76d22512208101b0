/** Captures a view, or throws while `failing`. The simulated phone supplies the drawing. */
export function createFakeViewCapture(rasterise = async () => "file:///cache/Camera/capture.jpg") {
  const viewCapture = {
    failing: false,
    async capture(view) {
      if (viewCapture.failing) throw new Error("Failed to capture view snapshot");
      return rasterise(view);
    },
  };
  return viewCapture;
}
