/**
 * On a phone a multiline field grows with its text, a `Text` shrinks only if it has
 * `flexShrink`, and a word that is too wide breaks. `:where` has no specificity, so the app's styles take precedence.
 */
const nativeTextLayoutCss = `
  textarea { field-sizing: content }
  :where([dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100% }
`;

export function applyNativeTextLayout(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${nativeTextLayoutCss}</style>`);
}
