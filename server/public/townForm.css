.town-form {
  display: grid;
  grid-template:
    'pin label submit' auto
    'pin input submit' auto / auto minmax(0, 1fr) auto;
  align-items: center;
  padding-left: 12px;
  border: 1px solid var(--borderSubtle);
  border-radius: 12px;
  background: var(--scrim);
}
.town-form:focus-within {
  border-color: var(--accent);
}
.town-form svg {
  width: 19px;
  fill: none;
  stroke: var(--textSecondary);
  stroke-width: 1.6;
  stroke-linecap: round;
}
.town-form .pin {
  grid-area: pin;
  margin-right: 10px;
  stroke: var(--accent);
}
.town-form label {
  grid-area: label;
  padding-top: 6px;
  color: var(--textSecondary);
  font-size: 0.75rem;
  line-height: 1.2;
}
.town-form input,
.town-form button {
  padding: 0;
  border: 0;
  background: none;
}
/* Safari zooms into a field whose text is smaller than 16 pixels. */
.town-form input {
  grid-area: input;
  min-height: 30px;
  text-overflow: ellipsis;
  outline: 0;
  color: var(--textPrimary);
  font:
    1rem Inter,
    system-ui,
    sans-serif;
}
.town-form input::placeholder {
  color: var(--textCaption);
}
.town-form button {
  display: grid;
  grid-area: submit;
  place-items: center;
  align-self: stretch;
  width: 46px;
  cursor: pointer;
}
.problem {
  margin-top: 8px;
  color: var(--error);
  font-size: 0.8125rem;
}
.alternatives {
  display: grid;
  margin-top: 12px;
  padding-inline: 4px;
  font-size: 0.8125rem;
}
.alternatives p {
  padding-bottom: 6px;
  color: var(--textSecondary);
}
.alternatives a {
  padding-block: 13px;
  border-top: 1px solid var(--borderSubtle);
  text-decoration: none;
}
