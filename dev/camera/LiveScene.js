import { useEffect, useRef, useState } from "react";
import { nowS } from "../phone/createHand.js";
import { focalLengthPx, sceneShapes, SKY_COLOR, viewTransform } from "./scene.js";

const FORMS = { disc: { borderRadius: "50%" }, gable: { clipPath: "polygon(0 100%, 50% 0, 100% 100%)" } };

/** The camera's live picture. */
export default function LiveScene({ phone: { world, hand, device }, torch, zoom }) {
  const frame = useRef(null);
  const landscape = useRef(null);
  const [size, setSize] = useState({ width: 390, height: 844 });
  const [shapes, setShapes] = useState(() => sceneShapes(world.getState(), device.clock.now()));
  const focalPx = focalLengthPx(size, zoom);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => setSize(contentRect));
    observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const refresh = () => setShapes(sceneShapes(world.getState(), device.clock.now()));
    const timer = setInterval(refresh, 5000);
    const unsubscribe = world.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [world, device]);

  useEffect(() => {
    const { style } = landscape.current;
    let request = requestAnimationFrame(function turn() {
      style.transform = `translateZ(${focalPx}px) ${viewTransform(hand, nowS())}`;
      request = requestAnimationFrame(turn);
    });
    return () => cancelAnimationFrame(request);
  }, [hand, focalPx]);

  return (
    <div
      ref={frame}
      aria-hidden
      style={{
        position: "absolute",
        inset: 0,
        overflow: "clip",
        pointerEvents: "none",
        background: SKY_COLOR,
        perspective: focalPx,
      }}
    >
      <div ref={landscape} style={{ position: "absolute", left: "50%", top: "50%", transformStyle: "preserve-3d" }}>
        {shapes.map(({ id, width, height, color, form, place }, index) => (
          <div
            key={index}
            data-testid={id}
            style={{
              position: "absolute",
              left: -width / 2,
              top: -height / 2,
              width,
              height,
              background: color,
              transform: place,
              ...FORMS[form],
            }}
          />
        ))}
      </div>
      {torch && (
        <div style={{ position: "absolute", inset: 0, background: "radial-gradient(#FFFFFF66, transparent 70%)" }} />
      )}
    </div>
  );
}
