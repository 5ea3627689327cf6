@import '../rendering/stage.css';

body {
  margin: 0;
}

.stage {
  position: fixed;
  inset: 0;
}
