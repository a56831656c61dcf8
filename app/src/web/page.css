@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: light-dark(#f8f9fa, #0e0e10);
}

/* On a wide screen, the app and its sheets keep a phone's proportions. */
#root,
[aria-modal='true'] {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  margin-inline: auto;
}

@media (prefers-reduced-motion: no-preference) {
  .shimmer {
    animation: shimmer 0.8s ease-in-out infinite alternate;
  }
}

@keyframes shimmer {
  to {
    opacity: 0.45;
  }
}
