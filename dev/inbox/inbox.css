:root {
  color-scheme: light dark;
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: light-dark(#1d1b20, #ece7df);
  background: light-dark(#fbf8f3, #11121b);
}
body {
  max-width: 40rem;
  margin: auto;
  padding: 0 1rem;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  margin: 0;
  font-size: 1rem;
}
a {
  color: light-dark(#8a4b00, #ffb454);
}
article {
  margin-bottom: 0.75rem;
  padding: 1rem;
  border: 1px solid light-dark(#e2dcd2, #2a2d3e);
  border-radius: 1rem;
  background: light-dark(#fff, #1a1c29);
}
small {
  color: light-dark(#5f5b66, #a7a5b3);
}
p {
  margin: 0.5rem 0 0;
  white-space: pre-wrap;
}
mark {
  padding: 0.2em 0.4em;
  border-radius: 0.4em;
  font-weight: bold;
  white-space: nowrap;
  color: inherit;
  background: light-dark(#ffddb0, #553610);
  user-select: all;
}
