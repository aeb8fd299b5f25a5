@import './panel/panel.css';

@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html {
  height: 100%;
  background: #cbd5e1;
}

/* The body is the phone. The transform keeps fixed-position modals inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

/* Only CJK glyphs depend on `lang`, whose change would restyle every element. */
body:not(:lang(ja), :lang(zh)) {
  -webkit-locale: 'en';
}

#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}
#phone * {
  scrollbar-width: none;
}

.waiting #phone:empty::before {
  content: 'Waiting for the dev server…';
  margin: auto;
  font-family: sans-serif;
}

/* Simulates the system font size. The later rules mirror maxFontSizeMultiplier. */
body {
  text-size-adjust: calc(var(--font-scale, 1) * 100%);
}
[role='banner'],
[role='dialog'] h1,
[role='img'] {
  text-size-adjust: calc(min(var(--font-scale, 1), 1.3) * 100%);
}
[role='tablist'] {
  text-size-adjust: calc(min(var(--font-scale, 1), 1.1) * 100%);
}
[aria-hidden='true'],
#phone > :first-child,
#panel {
  text-size-adjust: 100%;
}

@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
  }
  body {
    width: 390px;
    max-height: 844px;
    margin-left: calc(50% - 400px);
  }
  #phone {
    border-radius: 16px;
  }
}
.web-page {
  flex: 1;
  border: 0;
}
