@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: rgb(var(--color-background));
  color: rgb(var(--color-foreground));
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* react-native-web sets its own font stack on each text element, all of which have `dir`. */
body,
body [dir]:not(.font-mono),
body input:not(.font-mono),
body textarea:not(.font-mono) {
  font-family: -apple-system, BlinkMacSystemFont, 'Inter Variable', sans-serif;
}
