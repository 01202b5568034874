export function ComplexListScreen() {
  return null;
}
