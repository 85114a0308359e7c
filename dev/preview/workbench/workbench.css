@import '../fonts.css';

:root {
  color-scheme: light dark;
  --card: light-dark(#faf7f3, #181a1d);
  --brand: light-dark(#0e5f72, #89c6cd);
  accent-color: var(--brand);
  background: light-dark(#ddd7cf, #26292e);
  color: light-dark(#241f2b, #e6e8ea);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}
body {
  margin: 0;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 16px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #111;
  border-radius: 34px;
}
iframe.small {
  width: 360px;
  height: 640px;
}
aside {
  display: grid;
  gap: 10px;
  width: 400px;
}
h1,
h2 {
  margin: 12px 0 0;
  font:
    16px Figtree-Bold,
    sans-serif;
}
h1 {
  font-size: 24px;
}
small {
  display: block;
  font:
    13px Figtree-Regular,
    sans-serif;
  color: light-dark(#5c5661, #a8adb3);
}
code {
  user-select: all;
}
.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
button,
article {
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--card);
}
button {
  font:
    14px Figtree-SemiBold,
    sans-serif;
  color: var(--brand);
  cursor: pointer;
}
button:hover {
  outline: 1px solid var(--brand);
}
article {
  display: flex;
  justify-content: space-between;
  overflow-wrap: anywhere;
}
