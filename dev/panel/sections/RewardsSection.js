export function RewardsSection() {
  return null;
}
