@font-face {
  font-family: Inter;
  src: url(fonts/Inter_400Regular.woff2);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(fonts/Inter_600SemiBold.woff2);
  font-display: swap;
}
@font-face {
  font-family: Playfair;
  font-weight: 600;
  src: url(fonts/PlayfairDisplay_600SemiBold.woff2);
  font-display: swap;
}
@font-face {
  font-family: Playfair;
  font-style: italic;
  src: url(fonts/PlayfairDisplay_400Regular_Italic.woff2);
  font-display: swap;
}
@font-face {
  font-family: Cinzel;
  src: url(fonts/Cinzel_500Medium.woff2);
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  --columnWidth: 430px;
  color-scheme: dark;
  background: var(--background);
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  background:
    url(stars.svg), radial-gradient(420px 380px at 50% 230px, var(--surfaceRaised), transparent),
    linear-gradient(var(--background), var(--surface));
  color: var(--textBody);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
footer {
  width: 100%;
  max-width: var(--columnWidth);
  padding: 0 18px;
}
main {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
  margin-block: auto;
  padding-top: 20px;
}
h1,
h2 {
  color: var(--textPrimary);
  font:
    600 1.25rem/1.25 Playfair,
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accentHighlight);
  outline-offset: 2px;
}

.overline {
  color: var(--accent);
  font:
    600 0.6875rem/1.5 Inter,
    system-ui,
    sans-serif;
  letter-spacing: 0.18em;
  text-transform: uppercase;
}
.prose,
blockquote {
  color: var(--accentHighlight);
  font:
    italic 1.125rem/1.4 Playfair,
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
}
.figures {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
.card {
  padding: 14px;
  border: 1px solid var(--glassEdge);
  border-radius: 22px;
  background: linear-gradient(var(--fill), var(--fill)) var(--surface);
}
.card.lead {
  border-color: var(--borderAccent);
  background: var(--leadCard);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 4px 12px;
  border: 1px solid var(--borderAccent);
  border-radius: 14px;
  background: var(--accentFill);
  color: var(--accentHighlight);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.primary {
  background: var(--accent);
  color: var(--onAccent);
}
.button:active,
button:active {
  opacity: 0.62;
}

/* Drawings */
.angle {
  white-space: nowrap;
}
.mark {
  width: 13px;
  margin-left: 2px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.2;
  vertical-align: -2px;
}
.thread {
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.1;
}
.dome {
  stroke: var(--fillStrong);
}
.dome-top {
  stop-color: var(--background);
}
.dome-bottom {
  stop-color: color-mix(in srgb, var(--info) 18%, #0a1c55);
}
.glow-center {
  stop-color: var(--info);
  stop-opacity: 0.45;
}
.glow-edge {
  stop-color: var(--info);
  stop-opacity: 0;
}
.sparkle {
  fill: var(--accentHighlight);
}
.night-side {
  fill: var(--surface);
  opacity: 0.93;
}

/* The footer */
footer {
  padding-block: 16px 20px;
  color: var(--textSecondary);
  font-size: 0.75rem;
}
.footer-row,
.footer-links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 7px;
  min-height: 32px;
  color: var(--accent);
  font:
    0.875rem Cinzel,
    Georgia,
    serif;
  letter-spacing: 0.1em;
}
.footer-links a,
summary {
  padding-block: 13px;
  cursor: pointer;
}
details p {
  margin-bottom: 8px;
}
