@font-face {
  font-family: Roboto-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  font-weight: 500;
  font-display: swap;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: RobotoSlab-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('../../assets/fonts/RobotoSlab-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  background: #11121b;
  -webkit-tap-highlight-color: transparent;
}
html:lang(ja) {
  word-break: auto-phrase;
}
html[data-theme='light'] {
  color-scheme: light;
}
html[data-theme='dark'] {
  color-scheme: dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}

/* Shown until the app has loaded. */
#root:empty {
  background: url('../../assets/icon.svg') center / 96px no-repeat;
}

/* Hidden tabs and covered screens keep their layout, so that their lists keep their place. */
[inert] {
  visibility: hidden;
}

/* Two tones, so that one of them stands out on any ground. */
:focus-visible {
  outline: 3px solid #c96a00;
  outline-offset: -3px;
  box-shadow: inset 0 0 0 4px #fff4df;
}

/* A text field shows its focus with its border and its caret. */
:is(input:not([type='date'], [type='time']), textarea):focus-visible {
  outline: none;
  box-shadow: none;
}
