import { act, render } from "@testing-library/react-native";
import { Component } from "react";
import { Platform } from "react-native";
import { camera } from "../../../src/device/adapters/camera.js";
import { createFakeCamera } from "../../fakes/createFakeCamera.js";

jest.mock("expo-camera", () => ({
  get CameraView() {
    return mockCameraView;
  },
}));

let view;

/** expo-camera on a phone held upright, whose sensor gives 4000×3000 with EXIF orientation 6. */
const mockCameraView = class CameraView extends Component {
  busy = false;
  stuck = false;

  componentDidMount() {
    view = this;
  }

  factor(largest) {
    const { zoom } = this.props;
    return Platform.OS === "ios" ? largest ** zoom : Math.max(1, Math.min(1, zoom) * largest);
  }

  async takePictureAsync({ exif, skipProcessing }) {
    if (this.busy && Platform.OS === "ios") throw new Error("Camera is not ready yet");
    this.busy = true;
    await new Promise((resolve) => this.stuck || resolve());
    this.busy = false;
    const sideways = Platform.OS === "android" && (exif || skipProcessing);
    return {
      uri: "file:///cache/Camera/1.jpg",
      format: "jpg",
      width: sideways ? 4000 : 3000,
      height: sideways ? 3000 : 4000,
    };
  }

  render() {
    if (Platform.OS === "ios" && !(this.props.zoom >= 0 && this.props.zoom <= 1)) throw new Error("NSRangeException");
    return null;
  }
};

function mount({ Preview }, props) {
  view = null;
  const onSession = jest.fn();
  const { rerender, unmount } = render(<Preview torch={false} onSession={onSession} {...props} />);
  return {
    unmount,
    update: (next) => rerender(<Preview torch={false} onSession={onSession} {...next} />),
    open: () => act(() => view?.props.onCameraReady()),
    session: () => onSession.mock.lastCall?.[0],
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each([
  ["the adapter on iOS", "ios", () => camera],
  ["the adapter on Android", "android", () => camera],
  ["the stand-in", "ios", (faults) => Object.assign(createFakeCamera(), faults)],
])("%s", (_, os, create) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", os));

  test("gives upright photos, even when two are asked for at once", async () => {
    const preview = mount(create());
    preview.open();
    const upright = { uri: expect.stringMatching(/^file:/), width: 3000, height: 4000 };
    expect(await Promise.all([preview.session().takePhoto(), preview.session().takePhoto()])).toEqual([
      upright,
      upright,
    ]);
  });

  test("ends its session on unmounting", () => {
    const preview = mount(create());
    preview.open();
    preview.unmount();
    expect(preview.session()).toBeNull();
  });

  test("reports a failure to start", () => {
    const preview = mount(create({ broken: true }));
    view?.props.onMountError({ message: "In use" });
    expect(preview.session()).toEqual({ failed: true });
  });
});

describe.each([
  ["ios", [16, 123.75, 189]],
  ["android", [4.1, 8, 10, 30]],
])("on %s", (os, largestFactors) => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", os));

  test.each(largestFactors)("every hundredth of the zoom magnifies more, on a lens of up to %d×", (largest) => {
    const preview = mount(camera);
    preview.open();
    expect(view.factor(largest)).toBe(1);
    for (let step = 0; step <= 100; step++) {
      const before = view.factor(largest);
      preview.update({ zoom: step / 100 });
      expect(view.factor(largest)).toBeGreaterThan(before * 1.005);
    }
  });

  test.each([-3, 7])("a zoom of %d stays within the native range", (zoom) => {
    mount(camera, { zoom });
    expect(view.props.zoom).toBeGreaterThan(0);
    expect(view.props.zoom).toBeLessThanOrEqual(1);
  });

  test("the torch and the session wait until the camera is ready", () => {
    const preview = mount(camera, { torch: true });
    expect([view.props.enableTorch, preview.session()]).toEqual([false, undefined]);
    preview.open();
    expect(view.props.enableTorch).toBe(true);
  });

  test("the zoom is sent again when the camera reopens", () => {
    const preview = mount(camera, { zoom: 0.5 });
    preview.open();
    const before = view.props.zoom;
    preview.open();
    expect(view.props.zoom).not.toBe(before);
    expect(view.props.zoom).toBeCloseTo(before, 2);
  });

  test("a capture that never settles is given up, and does not hold up the next preview", async () => {
    jest.useFakeTimers();
    const first = mount(camera);
    first.open();
    view.stuck = true;
    const outcome = first
      .session()
      .takePhoto()
      .catch((problem) => problem.message);
    await jest.advanceTimersByTimeAsync(100);
    first.unmount();

    const second = mount(camera);
    second.open();
    expect(await second.session().takePhoto()).toMatchObject({ width: 3000 });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toBe("The camera did not answer.");
  });
});
