.town-form {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-left: 12px;
  border: 1px solid var(--borderSubtle);
  border-radius: 12px;
  background: var(--scrim);
}
.town-form:focus-within {
  border-color: var(--accent);
}
.town-form svg {
  flex: none;
  width: 19px;
  fill: none;
  stroke: var(--textSecondary);
  stroke-width: 1.6;
  stroke-linecap: round;
}
.town-form .pin {
  stroke: var(--accent);
}
.town-form label {
  flex: none;
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
.town-form input,
.town-form button {
  height: 46px;
  padding: 0;
  border: 0;
  background: none;
}
/* Safari zooms into a field whose text is smaller than 16 pixels. */
.town-form input {
  flex: 1;
  width: 0;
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
  flex: none;
  place-items: center;
  width: 46px;
  cursor: pointer;
}
.problem {
  margin-top: 8px;
  color: var(--error);
  font-size: 0.8125rem;
}
.alternatives {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 10px;
  color: var(--textSecondary);
  font-size: 0.75rem;
}
.alternatives a {
  padding: 13px 12px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--textBody);
  text-decoration: none;
}
