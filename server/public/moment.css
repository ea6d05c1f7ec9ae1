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
/* The rows are shared, so that a long name does not shift one column's time. */
.participants > div {
  display: grid;
  grid-row: span 5;
  grid-template-rows: subgrid;
  padding-inline: 6px;
  text-wrap: balance;
}
.participants > div + div {
  border-left: 1px solid var(--borderSubtle);
}
.participants .overline {
  align-self: end;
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

@media (min-width: 860px) {
  html {
    --columnWidth: 1040px;
  }
  main {
    grid-template: 1fr repeat(4, auto) 1fr / minmax(0, 560px) 400px;
    column-gap: 44px;
  }
  h1 {
    align-self: end;
  }
  .scene {
    grid-area: 1 / 1 / span 6;
    align-self: center;
    margin: 0;
  }
  .caption {
    font-size: 0.9375rem;
  }
  .caption h2 {
    font-size: 1.625rem;
  }
}
