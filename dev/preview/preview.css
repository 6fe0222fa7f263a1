/* React Native swaps the left and right alignment of Text in a right-to-left layout. */
.text-left.text-left {
  text-align: start;
}
.text-right.text-right {
  text-align: end;
}

/* On a phone, later siblings draw above earlier ones, positioned or not. */
svg,
input,
textarea {
  position: relative;
}

/* A phone's inputs grow with their text, and draw no focus ring or scroll bar. */
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: gainsboro;
  font: 14px system-ui;
}
.phone-frame iframe {
  width: 390px;
  height: min(844px, 96vh);
  border-radius: 32px;
}
.phone-controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
  max-height: 96vh;
  overflow-y: auto;
}
.phone-controls button {
  padding: 6px 12px;
  border-radius: 8px;
  background: white;
}

/* An input has one direction, which `dir="auto"` would set again for each paragraph. */
textarea {
  unicode-bidi: isolate;
}

/* Expo's reload badge would appear in screenshots. */
.__expo_fast_refresh {
  display: none !important;
}
