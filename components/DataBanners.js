export function DataBanners() {
  return null;
}
