h1,
.note {
  text-align: center;
}

.poster {
  justify-self: center;
  width: min(68%, 31vh);
  min-width: 190px;
}
.poster img {
  display: block;
  width: 100%;
  height: auto;
  border: 1px solid var(--borderSubtle);
  border-radius: 12px;
  background: var(--surfaceRaised);
  box-shadow: 0 18px 48px var(--shadow);
}

.dedication {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
blockquote {
  margin-top: 4px;
  overflow: hidden;
  text-wrap: balance;
}
blockquote.long {
  font-size: 1rem;
}

.guidance {
  display: grid;
  grid-template-columns: minmax(96px, 40%) 1fr;
  align-items: center;
  gap: 10px;
  margin-top: 8px;
}
.guidance h2 {
  margin-block: 4px 6px;
  text-wrap: balance;
}
.absence {
  margin-top: 12px;
  padding: 0 4px 12px;
  border-bottom: 1px solid var(--borderSubtle);
  color: var(--textPrimary);
}

.dial text {
  fill: var(--textSecondary);
  font-size: 11px;
  text-anchor: middle;
  dominant-baseline: central;
}
.dial .grid {
  fill: none;
  stroke: var(--glassEdge);
}
.dial .zenith {
  fill: var(--textBody);
}
.dial .wedge {
  fill: var(--accent);
  opacity: 0.18;
}
.dial .target {
  fill: var(--surfaceRaised);
  stroke: var(--accent);
}

@media (min-width: 860px) {
  html {
    --columnWidth: 900px;
  }
  main {
    grid-template: 1fr auto auto 1fr / auto minmax(0, 430px);
    justify-content: center;
    column-gap: 64px;
    padding-top: 40px;
  }
  h1 {
    align-self: end;
  }
  .poster {
    grid-area: 1 / 1 / span 4;
    width: min(370px, 44vh);
  }
  blockquote {
    margin-block: 8px 16px;
    font-size: 1.5rem;
  }
}
