main {
  gap: 14px;
  text-align: center;
}

.scene {
  position: relative;
  display: grid;
  margin: 0 -18px -26px;
}
.scene svg {
  grid-area: 1 / 1;
  width: 100%;
}
.scene svg:not(.earth) {
  position: relative;
}
.earth {
  mask-image: linear-gradient(black 82%, transparent 98%);
}
.scene text {
  fill: var(--textPrimary);
  font-size: 12px;
  font-weight: 600;
  text-anchor: middle;
  paint-order: stroke;
  stroke: var(--background);
  stroke-width: 3px;
  stroke-linejoin: round;
}
.pin-ring {
  fill: var(--scrim);
  stroke: var(--accent);
}
.caption {
  position: absolute;
  top: 42.5%;
  width: 100%;
  font-size: 0.75rem;
}
.caption h2 {
  color: var(--accent);
  font:
    1.2rem/1.3 Cinzel,
    Georgia,
    serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

#countdown {
  position: relative;
}
#countdown > div {
  display: none;
}
#countdown[data-phase='scheduled'] .scheduled,
#countdown[data-phase='live'] .live,
#countdown[data-phase='done'] .done {
  display: block;
}
#countdown h2 {
  padding-block: 8px;
  font-size: 1.625rem;
}
.counter {
  color: var(--textSecondary);
  font-size: 1.0625rem;
  font-weight: 600;
}
.counter b {
  color: var(--textPrimary);
  font-size: 2.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

.participants {
  display: grid;
  grid-template-columns: 1fr 1fr;
  padding-inline: 0;
  font-size: 0.8125rem;
}
.participants > div {
  padding-inline: 10px;
}
.participants > div + div {
  border-left: 1px solid var(--borderSubtle);
}
.participants .overline {
  color: var(--textCaption);
}
.local-time {
  color: var(--textPrimary);
  font:
    600 1.75rem/1.3 Playfair,
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
#town {
  display: grid;
  gap: 8px;
  text-align: left;
}

@media (min-width: 431px) {
  .earth {
    mask-image:
      linear-gradient(black 82%, transparent 98%),
      linear-gradient(to right, transparent, black 14% 86%, transparent);
    mask-composite: intersect;
  }
}
