export function CameraSection() {
  return null;
}
