main {
  gap: 12px;
  padding-bottom: 48px;
  text-align: center;
  text-wrap: balance;
}
h1 {
  font-size: 1.875rem;
}

.drawing {
  justify-self: center;
  width: 290px;
  max-width: 100%;
  margin-bottom: 12px;
  stroke-linecap: round;
}
.stars {
  stroke: var(--textBody);
  stroke-width: 2.4;
}
.trail {
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.5;
  stroke-dasharray: 0.1 6;
}
.star {
  fill: var(--accentHighlight);
}
.cloud {
  display: none;
  fill: var(--leadCard);
  stroke: var(--textCaption);
}
.horizon {
  stroke: var(--textCaption);
}

.withdrawn .star,
.unknown .star {
  fill: none;
  stroke: var(--accent);
}
.unknown .trail,
.unavailable .trail {
  display: none;
}
.unavailable .cloud {
  display: inline;
}
.button {
  margin-top: 12px;
}
