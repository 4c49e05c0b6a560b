import { enableScreens } from 'react-native-screens';

const PHONE_CSS = `
  * { scrollbar-width: none }
  #root { flex-direction: column; user-select: none }
  input, textarea { outline: none }
  textarea { field-sizing: content }
  /* A hidden screen or tab keeps its layout. Without one, FlashList measures every row as 0 high. */
  div[style*='display: none'] { display: flex !important; content-visibility: hidden }
`;

/** Removes the browser's differences from a phone that would affect layout or screenshots. */
export function emulatePhoneRendering(): void {
  // Hides the inactive tabs.
  enableScreens();
  document.head.appendChild(document.createElement('style')).textContent = PHONE_CSS;
}
