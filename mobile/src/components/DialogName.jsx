/** Names the dialog around it, for a library that takes no name. Only a browser's needs one. */
export function DialogName() {
  return null;
}
