@font-face {
  font-family: Inter-Regular;
  src: url("../../assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: Inter-Medium;
  src: url("../../assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: Inter-SemiBold;
  src: url("../../assets/fonts/Inter-SemiBold.ttf");
}

:root {
  color-scheme: light dark;
  --system-background: light-dark(#f2f2f5, #111112);
  --system-surface: light-dark(#ffffff, #232326);
  --system-separator: light-dark(#d9d9de, #3a3a3e);
  --system-text: light-dark(#111112, #f5f5f7);
  --system-secondary-text: light-dark(#5f5f66, #a4a4ab);
  --system-accent: light-dark(#0a63cf, #4da3ff);
}

html,
body,
#root {
  height: 100%;
}

body {
  background: var(--system-background);
  color: var(--system-text);
  font:
    15px / 1.35 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
