export async function takeReadings(app, firstPose, secondPose) {
  await app.set(firstPose);
  await app.tap("Calibrate (permanent)");
  await app.tap("Take first reading");
  await app.sees("step 2 of 2");
  await app.set(secondPose);
  await app.tap("Take second reading");
}
