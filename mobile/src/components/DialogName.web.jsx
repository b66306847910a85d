export function DialogName({ label }) {
  const name = (marker) => marker?.closest('[aria-modal]').setAttribute('aria-label', label);
  return <span hidden ref={name} />;
}
