export function createTestCallPort() {
  return {};
}
