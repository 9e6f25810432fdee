// What a browser draws without complaint and a phone does not, found in the rendered tree.
const childrenOf = (node) => (Array.isArray(node) ? node : (node?.children ?? []));

/** A phone cannot draw text outside a `Text`. */
export function strayText(node) {
  if (typeof node === 'string') return [node];
  return node?.type === 'Text' ? [] : childrenOf(node).flatMap(strayText);
}

/** iOS shows a second modal only from within the first. This counts those that stand side by side. */
export function modalsAbreast(node) {
  const inside = childrenOf(node).reduce((sum, child) => sum + modalsAbreast(child), 0);
  return node?.type === 'Modal' ? Math.max(1, inside) : inside;
}
