@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('bricolage-800.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 500;
  font-display: swap;
  src: url('figtree-500.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('figtree-700.ttf');
}

:root {
  --background: #0f0e0d;
  --text: #f7f3ea;
  --text-secondary: #b8b2a6;
  --accent: #ffdd33;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 420px;
  min-height: 100svh;
  margin: auto;
  padding: 20px 20px 24px;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.4 Figtree,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font-weight: 700;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
}

h1 {
  margin-bottom: 6px;
  font:
    800 2rem/1.12 'Bricolage Grotesque',
    system-ui,
    sans-serif;
  text-wrap: balance;
}

a {
  color: inherit;
  font-weight: 700;
  text-underline-offset: 3px;
}

figure,
audio {
  width: 100%;
}

figcaption {
  margin-bottom: 8px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}

footer {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.backdrop {
  position: fixed;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
  filter: blur(48px);
  opacity: 0.36;
  mask-image: linear-gradient(black, transparent);
}

.cover {
  width: min(100%, 42svh);
  aspect-ratio: 1;
  border-radius: 16px;
  box-shadow: 0 20px 50px rgb(0 0 0 / 45%);
}

.avatar {
  width: 168px;
  aspect-ratio: 1;
  border-radius: 50%;
}

.bio {
  white-space: pre-line;
}

.button {
  width: 100%;
  padding: 15px 24px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--background);
  text-decoration: none;
}

.button:active {
  transform: scale(0.97);
}
