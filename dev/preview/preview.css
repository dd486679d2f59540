@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: SpaceGrotesk-SemiBold;
  src: url('../../assets/fonts/SpaceGrotesk-SemiBold.ttf');
}
@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../../assets/fonts/SpaceGrotesk-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  text-rendering: geometricPrecision;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The native picker has no frame or background of its own. */
select {
  border: 0;
  background: transparent;
  outline: none;
}

option {
  color: initial;
}

/* Native views are positioned and do not shrink, so icons stay above a gradient and keep their size. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* Navigation gives a covered screen "display: none", in which FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* ReanimatedSwipeable gives an open row "pointer-events: box-only", which is not valid CSS. */
div:has(> [aria-hidden='true'][style^='width'] > [role='button']) + div > div * {
  pointer-events: none !important;
}

/* Focusing an input would scroll a sheet's container, which a native view never does. */
div:has(> div > div > [aria-label='Bottom Sheet']) {
  overflow: clip !important;
}

body.desktop {
  display: grid;
  place-items: center;
  background: #d9d5e3;
}

body.desktop > iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 24px 64px rgb(20 17 31 / 25%);
}

.date-picker {
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font: 15px PlusJakartaSans-Medium;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-picker input,
.date-picker button {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid #8a86a0;
  border-radius: 12px;
  font: inherit;
}

.date-picker input {
  grid-column: span 2;
}
