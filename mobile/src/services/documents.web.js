let shown = null;

export function forgetDocuments() {
  if (!shown) return;
  URL.revokeObjectURL(shown.url);
  shown.element.remove();
  shown = null;
}

/** The last document stays in memory while its download or print dialog may still need it. */
function mount(tag, { bytes, type }) {
  forgetDocuments();
  const element = Object.assign(document.createElement(tag), { ariaHidden: 'true', tabIndex: -1 });
  element.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  shown = { element, url: URL.createObjectURL(new Blob([bytes], { type })) };
  return shown;
}

/** A browser shares by downloading. */
export function shareDocument(file) {
  const { element, url } = mount('a', file);
  Object.assign(element, { href: url, download: file.name }).click();
}

export function printDocument(file) {
  const { element, url } = mount('iframe', file);
  const onload = () => element.contentWindow.print();
  document.body.append(Object.assign(element, { src: url, title: file.name, onload }));
}
